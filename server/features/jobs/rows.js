import { searchTextOf } from '../../db/search.js';

const toPhoto = ({ id, width, height }) => ({
  id,
  url: `/photos/${id}`,
  thumbUrl: `/photos/${id}?size=thumb`,
  width,
  height,
});

/** A job as core's rules and the API know it, with its `businessId`. */
export const toJob = ({ customerName, customerPhone, searchText, ...row }, photoRows) => ({
  ...row,
  customer: { name: customerName, phone: customerPhone },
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
  searchText: searchTextOf(customer.phone, customer.name, job.addressText, job.request, job.notes),
  createdAt: Date.parse(job.createdAt),
  updatedAt: Date.parse(job.updatedAt),
});
