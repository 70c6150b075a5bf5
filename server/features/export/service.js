import { dayIn } from '#core/calendar-days.js';
import { allPages } from '../../db/pages.js';
import { listCustomersAfter } from '../customers/store.js';
import { listPageAfter } from '../jobs/store.js';
import { toCsv } from './csv.js';

const copied = (...names) => Object.fromEntries(names.map((name) => [name, (row) => row[name]]));

const shared = ({ timeZone }) => ({
  whatsappOptIn: (row) => Number(row.whatsappOptIn),
  createdOn: (row) => dayIn(new Date(row.createdAt), timeZone),
});

export const createExportService = ({ db }) => ({
  customers: (business) =>
    toCsv(
      allPages((last) => listCustomersAfter(db, business.id, last)),
      { ...copied('name', 'phone', 'addressText'), ...shared(business), ...copied('id') },
    ),

  jobs: (business) =>
    toCsv(
      allPages((last) => listPageAfter(db, business.id, last)),
      {
        ...copied('scheduledDate', 'windowStart', 'windowEnd', 'status'),
        name: (job) => job.customer.name,
        phone: (job) => job.customer.phone,
        ...copied('addressText', 'unit', 'accessNotes', 'request', 'notes', 'source'),
        preferredDays: (job) => job.preferredDays.join(' '),
        ...shared(business),
        ...copied('id', 'customerId'),
      },
    ),
});
