import { TZDate } from '@date-fns/tz';
import ical from 'ical-generator';
import { formatPhone } from '#core/phone.js';

const REFRESH_SECONDS = 15 * 60;

/** A wall-clock time as the instant that it is on that day, whatever the clocks have done since. */
function instantOf(day, time, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, date, hour, minute, timeZone));
}

const eventOf = (job, { timeZone, country }) => ({
  id: job.id,
  start: instantOf(job.scheduledDate, job.windowStart, timeZone),
  end: instantOf(job.scheduledDate, job.windowEnd, timeZone),
  stamp: new Date(job.updatedAt),
  lastModified: new Date(job.updatedAt),
  summary: job.customer.name,
  location: [job.unit, job.addressText].filter(Boolean).join(', '),
  // Access notes can hold door codes, which should not spread to a calendar's provider.
  description: [formatPhone(job.customer.phone, country), job.request].filter(Boolean).join('\n'),
});

export const calendarOf = (business, jobs) =>
  ical({
    name: business.name,
    prodId: { company: 'Service Technician Tracker', product: 'Jobs' },
    ttl: REFRESH_SECONDS,
    events: jobs.map((job) => eventOf(job, business)),
  }).toString();
