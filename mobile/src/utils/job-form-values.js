// A job as the editor's fields hold it, under the names that core's jobForm reads.

export const NO_SLOT = { scheduledDate: null, windowStart: null, windowEnd: null };

/** What carries over from one of a customer's jobs to their next. */
export const placeValues = (job) => ({
  addressText: job.addressText,
  placeId: job.placeId,
  lat: job.lat,
  lng: job.lng,
  approximate: job.approximate,
  unit: job.unit ?? '',
  accessNotes: job.accessNotes ?? '',
  whatsappOptIn: job.whatsappOptIn,
});

export const formValues = (job, showPhone) => ({
  customer: {
    name: job.customer?.name ?? '',
    phone: job.customer ? showPhone(job.customer.phone) : '',
  },
  ...placeValues(job),
  request: job.request,
  scheduledDate: job.scheduledDate,
  windowStart: job.windowStart,
  windowEnd: job.windowEnd,
});

/** Book again: the same customer and address, for other work on another day. */
export const followUpOf = (job) => ({ ...job, request: '', ...NO_SLOT });
