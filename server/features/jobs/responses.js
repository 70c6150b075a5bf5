import * as z from 'zod';
import { STATUSES } from '#core/job-status.js';
import { instant } from '../../http/responses.js';

const text = z.string();
const status = z.enum(STATUSES);

export const jobResponse = z.object({
  id: text,
  status,
  source: z.enum(['form', 'whatsapp', 'manual']),
  customerId: text,
  customer: z.object({ name: text, phone: text }),
  whatsappOptIn: z.boolean(),
  language: text.nullable(),
  addressText: text,
  placeId: text.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  approximate: z.boolean(),
  unit: text.nullable(),
  accessNotes: text.nullable(),
  request: text,
  notes: text.nullable(),
  preferredDays: z.array(text),
  scheduledDate: text.nullable(),
  windowStart: text.nullable(),
  windowEnd: text.nullable(),
  position: z.int(),
  photos: z.array(
    z.object({ id: text, url: text, thumbUrl: text, width: z.int(), height: z.int() }),
  ),
  history: z.array(z.object({ status, at: instant })),
  createdAt: instant,
  updatedAt: instant,
});

const jobs = z.array(jobResponse);

export const jobList = z.object({ jobs });

export const todayResponse = z.object({
  date: text,
  jobs,
  unfinished: jobs,
});

export const calendarResponse = z.object({
  days: z.array(z.object({ date: text, count: z.int(), minutes: z.int() })),
});
