import { readDay } from './day.js';
import { cheapestOrder } from './search.js';
import { createTour, splitCost } from './tour.js';

const WORTH_REORDERING_SECONDS = 60;

/**
 * The order with the least lateness and, among those, the least driving. Takes what `forecastDay`
 * takes. Only scheduled jobs move, among the places that they hold in `jobs`.
 *
 * @returns `{jobIds, savedSeconds, savedLateMinutes}`, or null when the present order is as good.
 *   `savedSeconds` is negative when keeping the windows takes more driving.
 */
export function bestOrder(input) {
  const tour = createTour(readDay(input));
  const present = tour.stops.map((_, index) => index);
  const order = cheapestOrder(tour, present);

  const before = splitCost(tour.costOf(present));
  const after = splitCost(tour.costOf(order));
  const savedSeconds = before.driveSeconds - after.driveSeconds;
  const savedLateMinutes = before.lateMinutes - after.lateMinutes;
  if (savedLateMinutes === 0 && savedSeconds < WORTH_REORDERING_SECONDS) return null;

  const takenBy = new Map(tour.stops.map(({ job }, slot) => [job, tour.stops[order[slot]].job]));
  const jobIds = input.jobs.map((job) => (takenBy.get(job) ?? job).id);
  return { jobIds, savedSeconds, savedLateMinutes };
}
