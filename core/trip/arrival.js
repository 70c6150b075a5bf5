import { MINUTE, SECOND } from '../calendar-days.js';
import { metresBetween } from '../distance.js';
import { isCoarse } from './fix.js';
import { elapsedBetween } from './phone-clock.js';

const ARRIVAL_METRES = 100;
const DWELL_MS = 30 * SECOND;
const STANDING_METRES = 15;
const LONGEST_PHONE_STEP_MS = 20 * SECOND;

export const isAtDoor = (fix, destination) =>
  !isCoarse(fix) && metresBetween(fix, destination) <= ARRIVAL_METRES;

/**
 * How long the van has been at the door, after one more fix. Only time between two fixes counts,
 * so a van that passes the door and then loses its signal never arrives.
 */
export function dwellAfter(dwellMs, previous, fix, destination) {
  if (!previous || !isAtDoor(previous, destination) || !isAtDoor(fix, destination)) return 0;
  if (fix.accuracyM > ARRIVAL_METRES) return dwellMs;

  if (metresBetween(previous, fix) <= STANDING_METRES) {
    return dwellMs + elapsedBetween(previous, fix, LONGEST_PHONE_STEP_MS);
  }
  // A moving van is timed by the server alone. After a long silence it may be passing again.
  const elapsed = elapsedBetween(previous, fix, 0);
  return elapsed > MINUTE ? 0 : dwellMs + elapsed;
}

export const hasArrived = (dwellMs) => dwellMs >= DWELL_MS;
