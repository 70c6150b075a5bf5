import { jobSearchText } from '#core/search.js';

const toPhoto = ({ id, width, height }) => ({
  id,
  url: `/photos/${id}`,
  thumbUrl: `/photos/${id}?size=thumb`,
  width,
  height,
});

/** A job as core's rules and the API know it, with its `businessId`. */
export const toJob = (row, photoRows) => ({
  // Each column is named, since copying "the rest" of a row takes several times as long.
  id: row.id,
  businessId: row.businessId,
  customerId: row.customerId,
  status: row.status,
  source: row.source,
  language: row.language,
  addressText: row.addressText,
  placeId: row.placeId,
  lat: row.lat,
  lng: row.lng,
  unit: row.unit,
  accessNotes: row.accessNotes,
  request: row.request,
  notes: row.notes,
  scheduledDate: row.scheduledDate,
  windowStart: row.windowStart,
  windowEnd: row.windowEnd,
  position: row.position,
  customer: { name: row.customerName, phone: row.customerPhone },
  whatsappOptIn: Boolean(row.whatsappOptIn),
  approximate: Boolean(row.approximate),
  preferredDays: JSON.parse(row.preferredDays),
  history: JSON.parse(row.history),
  photos: photoRows.map(toPhoto),
  createdAt: new Date(row.createdAt).toISOString(),
  updatedAt: new Date(row.updatedAt).toISOString(),
});

export const toRow = ({ customer, photos, ...job }) => ({
  ...job,
  customerName: customer.name,
  customerPhone: customer.phone,
  whatsappOptIn: Number(job.whatsappOptIn),
  approximate: Number(job.approximate),
  preferredDays: JSON.stringify(job.preferredDays),
  history: JSON.stringify(job.history),
  searchText: jobSearchText({ customer, ...job }),
  createdAt: Date.parse(job.createdAt),
  updatedAt: Date.parse(job.updatedAt),
});
