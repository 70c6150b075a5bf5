import { toMinutes } from '../calendar-days.js';
import { metresBetween } from '../distance.js';

const USUAL_VISIT_SECONDS = 45 * 60;
// Arrived and Complete tapped together say nothing about how long the work takes.
const SHORTEST_REAL_VISIT_SECONDS = 2 * 60;
const WRAP_UP_SECONDS = 5 * 60;
const DRIVE_TO_UNPLACED_JOB_SECONDS = 10 * 60;
// Straight-line speed, for a pair that the router has not answered: 40 km/h on winding roads.
const CROW_METRES_A_SECOND = 8;

export const isPlaced = (job) => job.lat != null && job.lng != null;

function enteredAt(job, status) {
  const entry = job.history?.findLast((change) => change.status === status);
  return entry ? new Date(entry.at).getTime() : null;
}

/** The median of today's finished visits, with the usual length counted as one of them. */
function typicalVisitSeconds(completed) {
  const visits = completed
    .filter((job) => enteredAt(job, 'arrived') && enteredAt(job, 'completed'))
    .map((job) => (enteredAt(job, 'completed') - enteredAt(job, 'arrived')) / 1000)
    .filter((seconds) => seconds >= SHORTEST_REAL_VISIT_SECONDS);
  const sorted = [USUAL_VISIT_SECONDS, ...visits].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

function toStop(job, visitSeconds) {
  const opens = job.windowStart ? toMinutes(job.windowStart) * 60 : 0;
  const closes = job.windowEnd ? toMinutes(job.windowEnd) * 60 : Infinity;
  // Someone who books quarter-hour slots does not stay three quarters of an hour.
  return { job, opens, closes, stay: Math.min(visitSeconds, Math.max(0, closes - opens)) };
}

/** Where the van last stood: the job that it reached most recently, or null. */
function lastVisited(jobs) {
  const visitedAt = (job) => enteredAt(job, 'arrived') ?? 0;
  return jobs
    .filter((job) => ['arrived', 'completed'].includes(job.status) && isPlaced(job))
    .reduce((last, job) => (last && visitedAt(last) > visitedAt(job) ? last : job), null);
}

export const minutesLate = (arrival, stop) =>
  arrival > stop.closes ? Math.ceil((arrival - stop.closes) / 60) : 0;

/**
 * A day as the forecast and the search both see it. Times are seconds since midnight.
 * `underWay` holds the visits that have begun, `waiting` the stops whose order is still open, and
 * the van is free for the first of those at `freeAt`, standing at the job `freeFrom` (or null).
 */
export function readDay({ jobs, driveSeconds, nowMinute, now, activeEtaSeconds }) {
  const withStatus = (status) => jobs.filter((job) => job.status === status);
  const visitSeconds = typicalVisitSeconds(withStatus('completed'));
  const stopsOf = (status) => withStatus(status).map((job) => toStop(job, visitSeconds));

  function drive(from, to) {
    if (!isPlaced(to)) return { routed: null, seconds: DRIVE_TO_UNPLACED_JOB_SECONDS };
    const routed = driveSeconds(from, to) ?? null;
    const seconds = routed ?? (from ? metresBetween(from, to) / CROW_METRES_A_SECOND : 0);
    return { routed, seconds: Math.round(seconds) };
  }

  const underWay = [];
  let freeAt = nowMinute * 60;
  let freeFrom = lastVisited(jobs);

  // Setting off for another job means having left those that were never marked complete.
  const hasLeft = withStatus('en_route').length > 0;
  for (const stop of stopsOf('arrived')) {
    const spent = Math.round((now - (enteredAt(stop.job, 'arrived') ?? now)) / 1000) || 0;
    const left = hasLeft ? 0 : Math.max(WRAP_UP_SECONDS, stop.stay - spent);
    freeAt = Math.max(freeAt, nowMinute * 60 + left);
    underWay.push({ stop, routed: null, arrival: null });
  }
  for (const stop of stopsOf('en_route')) {
    const { routed, seconds } = drive(freeFrom, stop.job);
    const arrival = freeAt + (activeEtaSeconds ?? seconds);
    underWay.push({ stop, routed, arrival });
    freeAt = arrival + stop.stay;
    if (isPlaced(stop.job)) freeFrom = stop.job;
  }

  return { underWay, waiting: stopsOf('scheduled'), freeAt, freeFrom, drive };
}
