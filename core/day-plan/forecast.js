import { isPlaced, minutesLate, readDay } from './day.js';

const toMinute = (seconds) => Math.ceil(seconds / 60);

const describeVisit = ({ stop, routed, arrival }) => ({
  driveSeconds: routed,
  arrivalMinute: arrival === null ? null : toMinute(arrival),
  lateMinutes: arrival === null ? 0 : minutesLate(arrival, stop),
});

/**
 * How the rest of the day goes if its open jobs are worked in the order given.
 *
 * `driveSeconds(fromJob, toJob)` gives the routed time or null; `fromJob` is null before the first
 * visit. Minutes count from midnight and may pass 1,440. `now` (epoch ms) tells how long the
 * present visit has lasted.
 *
 * @returns `stops`: `{driveSeconds, arrivalMinute, lateMinutes}` by the id of each open job;
 *   `finishMinute`: null when no job is open.
 */
export function forecastDay(input) {
  const day = readDay(input);
  const visits = [...day.underWay];
  let { freeAt, freeFrom } = day;
  for (const stop of day.waiting) {
    const { routed, seconds } = day.drive(freeFrom, stop.job);
    const arrival = Math.max(freeAt + seconds, stop.opens);
    visits.push({ stop, routed, arrival });
    freeAt = arrival + stop.stay;
    if (isPlaced(stop.job)) freeFrom = stop.job;
  }
  return {
    stops: Object.fromEntries(visits.map((visit) => [visit.stop.job.id, describeVisit(visit)])),
    finishMinute: visits.length > 0 ? toMinute(freeAt) : null,
  };
}
