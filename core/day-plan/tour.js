import { isPlaced, minutesLate } from './day.js';

// One minute late outweighs any amount of driving, so a single number ranks two orders.
const COST_OF_A_LATE_MINUTE = 1e8;

export const splitCost = (cost) => ({
  lateMinutes: Math.floor(cost / COST_OF_A_LATE_MINUTE),
  driveSeconds: cost % COST_OF_A_LATE_MINUTE,
});

/**
 * The day's waiting stops as numbers, for the searches. An order is a list of indexes into `stops`.
 * A van is `{time, place, cost}`; `visit` changes it in place, because the searches make a million
 * visits and a phone's engine would spend most of its time allocating.
 */
export function createTour({ waiting: stops, freeAt, freeFrom, drive }) {
  const places = [...stops.map((stop) => stop.job), freeFrom];
  const drives = places.map((from) =>
    stops.map(({ job }) =>
      from === job || (from && !isPlaced(from)) ? 0 : drive(from, job).seconds,
    ),
  );
  const placed = stops.map((stop) => isPlaced(stop.job));
  const setOff = () => ({ time: freeAt, place: stops.length, cost: 0 });

  function visit(van, index) {
    const stop = stops[index];
    const seconds = drives[van.place][index];
    let arrival = van.time + seconds;
    if (arrival < stop.opens) arrival = stop.opens;
    else if (arrival > stop.closes) van.cost += minutesLate(arrival, stop) * COST_OF_A_LATE_MINUTE;
    van.cost += seconds;
    van.time = arrival + stop.stay;
    // The next drive starts from the last known place, or an unplaced job would be a short cut.
    if (placed[index]) van.place = index;
    return van;
  }

  const costOf = (order) => order.reduce(visit, setOff()).cost;

  return { stops, setOff, visit, costOf };
}
