// Where a job could go. A window is `{windowStart, windowEnd}`, as on a job; loads are /calendar's days.
import { daysFrom, toMinutes, toTime } from './calendar-days.js';
import { BOOKED_STATUSES } from './job-status.js';
import { day as daySchema } from './schemas/fields.js';

// Suggestions stay inside these hours. The owner may still book any time.
const DAY_OPENS = 8 * 60;
const DAY_CLOSES = 18 * 60;
const USUAL_LENGTH = 120;
const SHORT_LENGTH = 60;
const LAST_MINUTE = 24 * 60 - 1;
const DAYS_OFFERED = 14;

export const WORKDAY_MINUTES = DAY_CLOSES - DAY_OPENS;

/** False for an empty date field, and for one whose year is still being typed. */
export const isDay = (value) => daySchema.safeParse(value).success;

const roundUp = (minutes, step) => Math.ceil(minutes / step) * step;

const hasWindow = (window) =>
  Boolean(window?.windowStart && window.windowEnd) && window.windowEnd > window.windowStart;

const lengthOf = (window) =>
  hasWindow(window) ? toMinutes(window.windowEnd) - toMinutes(window.windowStart) : USUAL_LENGTH;

const windowFrom = (start, length) => ({
  windowStart: toTime(start),
  windowEnd: toTime(Math.min(start + length, LAST_MINUTE)),
});

/** The window moved to a new start, as long as it was, and never past midnight. */
export const startWindowAt = (window, time) => windowFrom(toMinutes(time), lengthOf(window));

/** The same, from the quarter of an hour that is under way. */
export const startWindowNow = (window, nowMinute) =>
  windowFrom(Math.floor(nowMinute / 15) * 15, lengthOf(window));

/** The other unfinished jobs that share time with `job`'s window. Touching ends do not count. */
export const overlappingJobs = (dayJobs, job) =>
  hasWindow(job)
    ? dayJobs.filter(
        (other) =>
          other.id !== job.id &&
          BOOKED_STATUSES.includes(other.status) &&
          other.windowStart < job.windowEnd &&
          job.windowStart < other.windowEnd,
      )
    : [];

/** The first minute worth suggesting on a day. `clock` is the business's `{today, nowMinute}`. */
function earliestStart(day, { today, nowMinute }) {
  if (day < today) return Infinity;
  return day > today ? DAY_OPENS : Math.max(DAY_OPENS, roundUp(nowMinute, 30));
}

/**
 * Free windows for `job` on a day, earliest first: on each hour, and straight after another job.
 * They are as long as the job's own window, or an hour when nothing that long is left.
 */
export function freeWindows({ job, day, dayJobs, clock }) {
  const earliest = earliestStart(day, clock);
  const hours = Array.from({ length: 24 }, (_, hour) => hour * 60);
  const jobEnds = dayJobs
    .filter(({ id }) => id !== job.id)
    .map(({ windowEnd }) => roundUp(toMinutes(windowEnd), 15));
  const starts = [...new Set([earliest, ...hours, ...jobEnds])].sort((a, b) => a - b);

  const fitting = (length) =>
    starts
      .filter((start) => start >= earliest && start + length <= DAY_CLOSES)
      .map((start) => windowFrom(start, length))
      .filter((window) => overlappingJobs(dayJobs, { id: job.id, ...window }).length === 0);

  const usual = fitting(lengthOf(job));
  return usual.length > 0 ? usual : fitting(SHORT_LENGTH);
}

/** An end before its start is another fault, and has its own message. */
export function isPast({ scheduledDate, windowStart, windowEnd }, { today, nowMinute }) {
  if (scheduledDate !== today) return scheduledDate < today;
  return Boolean(windowEnd) && windowEnd > (windowStart ?? '') && toMinutes(windowEnd) <= nowMinute;
}

export const upcomingPreferredDays = (job, today) =>
  job.preferredDays.filter((day) => day >= today).sort();

/** The days to choose from: the customer's, then the job's own, then the next two weeks. */
export function daysToOffer(job, today) {
  const ownDay = job.scheduledDate >= today ? [job.scheduledDate] : [];
  const others = [...ownDay, ...daysFrom(today, DAYS_OFFERED)].sort();
  return [...new Set([...upcomingPreferredDays(job, today), ...others])];
}

export const loadOn = (loads, day) =>
  loads.find(({ date }) => date === day) ?? { date: day, count: 0, minutes: 0 };

/** The first of `days` with room for a usual visit, else the first of all. */
export function firstDayWithRoom(days, loads, clock) {
  const hasRoom = (day) =>
    DAY_CLOSES - earliestStart(day, clock) >= USUAL_LENGTH &&
    WORKDAY_MINUTES - loadOn(loads, day).minutes >= USUAL_LENGTH;
  return days.find(hasRoom) ?? days[0];
}
