import * as z from 'zod';
import { REMINDER_CHOICES } from '../trip/reminder.js';
import { uuid } from './fields.js';

export const tripStart = z.object({ jobId: uuid, endOther: z.boolean().optional() });

export const tripEnd = z.object({ reason: z.enum(['arrived', 'stopped', 'cancelled']) });

const phoneInstant = z.union([z.string().max(64), z.number()]).nullish();

/** Only the shape is checked. An error would make the phone retry, so bad values are filtered out. */
export const ping = z.object({
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullish(),
  speedMps: z.number().nullish(),
  at: phoneInstant,
  sentAt: phoneInstant,
});

export const ownerMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(512) }),
  ping.extend({ type: z.literal('ping'), tripId: uuid, ack: z.number().optional() }),
  z.object({ type: z.literal('watch') }),
  z.object({ type: z.literal('beat') }),
]);

export const reminderChoice = z.object({ minutes: z.literal(REMINDER_CHOICES) });

const base64url = (bytes) =>
  z.string().regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}={0,2}$`));

/** A browser's `PushSubscription.toJSON()`. */
export const pushSubscription = z.object({
  endpoint: z.string().regex(/^[!-~]{1,2048}$/),
  keys: z.object({ p256dh: base64url(65), auth: base64url(16) }),
});
