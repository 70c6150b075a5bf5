// When the phone reports its position. Android can only combine a time and a distance with "and",
// and iOS has no time at all, so either would silence a parked van.
import { MINUTE, SECOND } from './calendar-days.js';
import { metresBetween } from './distance.js';

export const PING_EVERY_MS = 10 * SECOND;
export const PING_EVERY_METRES = 50;
export const LONGEST_REPEAT_MS = 5 * MINUTE;
const REMEMBERED_AFTER_MS = 30 * SECOND;
const STANDING_MPS = 1;

/** Fixes are `{lat, lng, at}`. A clock that was set back makes a ping due, rather than late. */
export function isPingDue(lastPing, fix) {
  if (!lastPing) return true;
  return (
    Math.abs(fix.at - lastPing.at) >= PING_EVERY_MS ||
    metresBetween(lastPing, fix) >= PING_EVERY_METRES
  );
}

/** A phone may open a trip with the fix that it remembers from before, wherever that was. */
export const isRemembered = (firstFix, startedAt) => startedAt - firstFix.at > REMEMBERED_AFTER_MS;

/**
 * The fix to report when a silent phone is asked where it is, or null if `answer` proves nothing.
 *
 * A phone that has not moved may answer with the fix that it gave before, `known`. So may one that
 * has lost the satellites. Only a standing van's fix is dated anew, and only for a while.
 */
export function confirmedFix(known, answer, now) {
  if (answer.at !== known?.at) return answer;
  const isStanding = !(answer.speedMps >= STANDING_MPS);
  return isStanding && now - answer.at <= LONGEST_REPEAT_MS ? { ...answer, at: now } : null;
}
