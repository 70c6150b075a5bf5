import { setImmediate } from 'node:timers/promises';
import { TZDate } from '@date-fns/tz';
import ical from 'ical-generator';
import { LRUCache } from 'lru-cache';
import { formatPhone } from '#core/phone.js';

const REFRESH_SECONDS = 15 * 60;

/** A wall-clock time as the instant that it is on that day, whatever the clocks have done since. */
function instantOf(day, time, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(+new TZDate(year, month - 1, date, hour, minute, timeZone));
}

export const EVENT_COLUMNS = [
  'id',
  'updatedAt',
  'customerName',
  'customerPhone',
  'unit',
  'addressText',
  'request',
];

const eventOf = (job, { timeZone, country }) => ({
  id: job.id,
  start: instantOf(job.scheduledDate, job.windowStart, timeZone),
  end: instantOf(job.scheduledDate, job.windowEnd, timeZone),
  stamp: new Date(job.updatedAt),
  lastModified: new Date(job.updatedAt),
  summary: job.customerName,
  location: [job.unit, job.addressText].filter(Boolean).join(', '),
  // Access notes can hold door codes, which should not spread to a calendar's provider.
  description: [formatPhone(job.customerPhone, country), job.request].filter(Boolean).join('\n'),
});

const END = 'END:VCALENDAR';

// Calendars ask again and again for events that have not changed, and each is slow to write.
const written = new LRUCache({ max: 10_000 });

async function eventText(job, business) {
  const key = [job.id, job.updatedAt, business.timeZone, business.country].join();
  if (!written.has(key)) {
    // Live trips get their turn between events.
    await setImmediate();
    const alone = ical({ events: [eventOf(job, business)] }).toString();
    written.set(key, alone.slice(alone.indexOf('BEGIN:VEVENT'), alone.lastIndexOf(END)));
  }
  return written.get(key);
}

export async function calendarOf(business, jobs) {
  const empty = ical({
    name: business.name,
    prodId: { company: 'Service Technician Tracker', product: 'Jobs' },
    ttl: REFRESH_SECONDS,
  }).toString();
  let events = '';
  for (const job of jobs) events += await eventText(job, business);
  return `${empty.slice(0, empty.lastIndexOf(END))}${events}${END}\r\n`;
}
