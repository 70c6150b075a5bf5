import * as z from 'zod';
import { daysFrom, dayIn } from '../calendar-days.js';
import { JOB_LIMITS } from '../job-limits.js';
import { because } from '../validation.js';
import { paragraphs, phoneIn, required, typedPhone, uuid } from './fields.js';
import { accessNotes, customerName, placeId, unit } from './job.js';

/** The form's day chips, counted from the business's today. */
export const offeredDays = (business, now) =>
  daysFrom(dayIn(now, business.timeZone), business.formDaysAhead);

/** A customer's request, as the order form sends it. */
export function customerRequest(business, now) {
  const offered = offeredDays(business, now);
  return z.object({
    id: uuid,
    name: customerName,
    phone: phoneIn(business.country, required(typedPhone)),
    placeId: placeId.refine(Boolean, because('pickAddress')),
    unit,
    accessNotes,
    request: required(paragraphs(JOB_LIMITS.request)),
    preferredDays: z
      .array(z.string().trim())
      .refine((days) => days.length > 0, because('pickDay'))
      .refine((days) => days.every((day) => offered.includes(day)), because('dayNotOffered'))
      .transform((days) => offered.filter((day) => days.includes(day))),
    whatsappOptIn: z.boolean(),
    source: z.enum(['form', 'whatsapp']),
  });
}
