// What each write does to a job. The server stores the result; the app shows it while the write waits.
import { nextStatus } from './job-status.js';
import { issueAt } from './validation.js';

const SCHEDULE = ['scheduledDate', 'windowStart', 'windowEnd'];
const UNPLACED = { placeId: null, lat: null, lng: null, approximate: false };

const iso = (now) => new Date(now).toISOString();

export const blankJob = (id, now) => ({
  id,
  status: 'new',
  source: 'manual',
  customerId: null,
  customer: null,
  whatsappOptIn: false,
  addressText: '',
  ...UNPLACED,
  unit: null,
  accessNotes: null,
  request: '',
  notes: null,
  preferredDays: [],
  scheduledDate: null,
  windowStart: null,
  windowEnd: null,
  position: 0,
  language: null,
  photos: [],
  history: [],
  createdAt: iso(now),
  updatedAt: iso(now),
});

const withStatus = (job, status, now) => ({
  ...job,
  status,
  history: [...job.history, { status, at: iso(now) }],
  updatedAt: iso(now),
});

/** The job after an action, or null if the table forbids it. */
export function applyAction(job, action, now) {
  const status = nextStatus(job.status, action);
  return status && withStatus(job, status, now);
}

/** The job after an edit. Changes that are undefined leave their field alone. */
export function applyEdit(job, changes, now) {
  const given = Object.fromEntries(
    Object.entries(changes).filter(([, value]) => value !== undefined),
  );
  // A newly typed address must not keep the old one's pin.
  const isRetyped = 'addressText' in given && given.addressText !== job.addressText;
  const edited = { ...job, ...(isRetyped && UNPLACED), ...given, updatedAt: iso(now) };

  if (job.status === 'new' && edited.scheduledDate) return applyAction(edited, 'schedule', now);
  if (job.status === 'en_route' && edited.scheduledDate !== job.scheduledDate) {
    return applyAction(edited, 'cancelTrip', now);
  }
  return job.history.length ? edited : withStatus(edited, job.status, now);
}

export const isRescheduled = (before, after) =>
  SCHEDULE.some((field) => before[field] !== after[field]);

/** A day and both ends of its window come together, and a booked job keeps them. */
export function scheduleIssues(job, { wasBooked = false } = {}) {
  const missing = SCHEDULE.filter((field) => !job[field]);
  if (missing.length === SCHEDULE.length && !wasBooked) return [];
  if (missing.length) return missing.map((field) => issueAt(field, 'required'));
  return job.windowEnd > job.windowStart ? [] : [issueAt('windowEnd', 'windowOrder')];
}

const compareText = (a, b) => (a > b) - (a < b);

/** Display order within a day. */
export const compareJobs = (a, b) =>
  a.position - b.position ||
  compareText(a.windowStart, b.windowStart) ||
  compareText(a.windowEnd, b.windowEnd) ||
  compareText(a.id, b.id);

const numbered = (jobs) =>
  jobs.map((job, position) => (job.position === position ? job : { ...job, position }));

/** The day's jobs, renumbered, with `job` after the last whose window is no later than its own. */
export function placeInDay(dayJobs, job) {
  const others = dayJobs.filter(({ id }) => id !== job.id).sort(compareJobs);
  const windowOf = ({ windowStart, windowEnd }) => windowStart + windowEnd;
  const index = others.findLastIndex((other) => windowOf(other) <= windowOf(job)) + 1;
  return numbered([...others.slice(0, index), job, ...others.slice(index)]);
}

/** The day's jobs, renumbered, with the listed ones in that order. The others keep their places. */
export function orderDay(dayJobs, jobIds) {
  const byId = new Map(dayJobs.map((job) => [job.id, job]));
  const listed = [...new Set(jobIds)].filter((id) => byId.has(id));
  const waiting = listed.map((id) => byId.get(id));
  return numbered(
    [...dayJobs].sort(compareJobs).map((job) => (listed.includes(job.id) ? waiting.shift() : job)),
  );
}
