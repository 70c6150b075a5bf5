// The lists that screens show, drawn from the jobs by id.
import { toMinutes } from '@core/calendar-days';
import { DAY_STATUSES } from '@core/job-status';
import { compareJobs } from '@core/job-writes';
import { jobSearchText, wordsToFind } from '@core/search';
import { isOnDay } from '../outbox/writes';
import { isUnfinished } from './reads';

const where = (jobs, test) => Object.values(jobs).filter((job) => !job.isOutdated && test(job));

const compareText = (a, b) => (a > b) - (a < b);
const newestFirst = (a, b) => compareText(b.createdAt, a.createdAt);

export const dayList = (jobs, date) => where(jobs, (job) => isOnDay(job, date)).sort(compareJobs);

export const inboxList = (jobs) => where(jobs, (job) => job.status === 'new').sort(newestFirst);

export const customerList = (jobs, customerId) =>
  where(jobs, (job) => job.customerId === customerId).sort(newestFirst);

function matches(job, typed) {
  const text = jobSearchText(job);
  return wordsToFind(typed).every((word) => text.includes(word));
}

/** The server's matches and jobs that it has yet to hear of; without its answer, all that match. */
export function searchList(jobs, typed, foundIds) {
  const isFound = (job) =>
    foundIds && job.customerId ? foundIds.includes(job.id) : matches(job, typed);
  return where(jobs, isFound).sort(newestFirst);
}

function nextBookedDay(jobs, today) {
  const dates = where(jobs, (job) => job.status === 'scheduled' && job.scheduledDate > today)
    .map((job) => job.scheduledDate)
    .sort();
  return dates.length ? { date: dates[0], count: dates.lastIndexOf(dates[0]) + 1 } : null;
}

export const todayView = (jobs, date) => ({
  date,
  jobs: dayList(jobs, date),
  unfinished: where(jobs, (job) => isUnfinished(job, date)).sort(
    (a, b) => compareText(b.scheduledDate, a.scheduledDate) || compareJobs(a, b),
  ),
  newCount: inboxList(jobs).length,
  nextDay: nextBookedDay(jobs, date),
});

/** The calendar's `{date, count, minutes}` in a range, once the jobs `before` have become `after`. */
export function shiftLoads(days, { from, to }, before, after) {
  const loads = new Map(days.map((day) => [day.date, day]));
  const isInRange = ({ status, scheduledDate }) =>
    DAY_STATUSES.includes(status) && scheduledDate >= from && scheduledDate <= to;

  function count(jobs, sign) {
    for (const { scheduledDate: date, windowStart, windowEnd } of where(jobs, isInRange)) {
      const load = loads.get(date) ?? { count: 0, minutes: 0 };
      const minutes = load.minutes + sign * (toMinutes(windowEnd) - toMinutes(windowStart));
      loads.set(date, { date, count: load.count + sign, minutes });
    }
  }
  count(before, -1);
  count(after, 1);
  return [...loads.values()].filter((load) => load.count > 0);
}
