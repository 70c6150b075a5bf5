import { SECOND } from '../calendar-days.js';
import { metresBetween } from '../distance.js';

const TOP_SPEED_MPS = 60;
// Timestamps are too rough to judge a shorter step by.
const SHORTEST_STEP_MS = 5 * SECOND;

/** Whether a van could get from one fix to the other in the time, given how exact they are. */
export function canReach(from, to, elapsedMs) {
  const driven = (TOP_SPEED_MPS * Math.max(elapsedMs, SHORTEST_STEP_MS)) / SECOND;
  return metresBetween(from, to) <= driven + (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
}
