import * as z from 'zod';
import { JOB_LIMITS } from '../job-limits.js';
import { OWNER_ACTIONS } from '../job-status.js';
import { scheduleIssues } from '../job-writes.js';
import {
  blankable,
  day,
  latitude,
  line,
  longitude,
  orEmpty,
  paragraphs,
  phoneIn,
  required,
  time,
  typedPhone,
  uuid,
} from './fields.js';

export const customerName = required(line(JOB_LIMITS.name));
export const placeId = z
  .string()
  .max(2000)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);
export const unit = blankable(line(JOB_LIMITS.unit));
export const accessNotes = blankable(paragraphs(JOB_LIMITS.accessNotes));

/** A whole job, as PUT takes it. Optional fields that are left out are kept. */
export const jobInput = z.object({
  customer: z.object({ name: customerName, phone: required(typedPhone) }),
  whatsappOptIn: z.boolean().optional(),
  addressText: required(line(JOB_LIMITS.addressText)),
  placeId: orEmpty(placeId),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  approximate: z.boolean().optional(),
  unit,
  accessNotes,
  request: paragraphs(JOB_LIMITS.request).optional(),
  notes: blankable(paragraphs(JOB_LIMITS.notes)),
  scheduledDate: orEmpty(day),
  windowStart: orEmpty(time),
  windowEnd: orEmpty(time),
});

export const jobChanges = jobInput.partial();

/** What the app checks before a job enters its outbox: all that the server would refuse. */
export const jobForm = (country) =>
  jobInput
    .extend({
      customer: z.object({ name: customerName, phone: phoneIn(country, required(typedPhone)) }),
    })
    .superRefine((job, context) => scheduleIssues(job).forEach((issue) => context.addIssue(issue)));

export const jobAction = z.object({ action: z.enum(OWNER_ACTIONS) });

export const dayOrder = z.object({ jobIds: z.array(uuid).max(500) });
