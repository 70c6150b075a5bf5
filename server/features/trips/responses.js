import * as z from 'zod';
import { point } from '#core/schemas/fields.js';
import { END_REASONS } from '#core/trip/ending.js';
import { instant } from '../../http/responses.js';

const journey = z.object({
  destination: point.nullable(),
  position: point.extend({ lastFixAt: instant }).nullable(),
  etaSeconds: z.number().nullable().describe('The time left as of etaUpdatedAt'),
  etaUpdatedAt: instant.nullable(),
  isEstimate: z.boolean(),
  endReason: z.enum(END_REASONS).nullable(),
  serverTime: instant,
});

export const tripResponse = journey.extend({
  id: z.string(),
  jobId: z.string(),
  token: z.string(),
  url: z.string(),
  startedAt: instant,
  endedAt: instant.nullable(),
  openedAt: instant.nullable(),
  delivery: z.enum(['manual', 'whatsapp', 'failed']),
});

export const maybeTrip = z.object({ trip: tripResponse.nullable() });

export const pingResponse = z.object({ ended: z.boolean() });

export const stateResponse = journey.extend({
  status: z.enum(['en_route', 'arrived', 'ended']),
  reminderMinutes: z.number(),
  reminderSent: z.boolean(),
});
