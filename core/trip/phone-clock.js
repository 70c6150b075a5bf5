// A phone's clock may be wrong by any amount, and may be corrected mid-trip. These rules put its
// fixes on the server's clock, and tell a clock that was set back from an old fix sent late.
import { DAY, SECOND } from '../calendar-days.js';
import { metresBetween } from '../distance.js';
import { canReach } from './reach.js';

const CLOCK_TOLERANCE_MS = 3 * SECOND;
const SHORTEST_PACE_MS = 5 * SECOND;
/** A smaller step back may be two requests that crossed, and the clock soon makes it up. */
const CLEAR_STEP_BACK_MS = 30 * SECOND;
const LONGEST_DOUBT_MS = 30 * SECOND;
const STEPS_AWAY = 2;
const ONE_STEP_MS = 10 * SECOND;
const DRIFT_METRES = 15;

const lagOf = (fix) => fix.receivedAt - fix.phoneAt;
const isOnServerTime = (fix) => Math.abs(lagOf(fix)) <= CLOCK_TOLERANCE_MS;

/** Live fixes arrive as far apart as they were taken. A backlog arrives in a rush. */
const keepsPace = (earlier, later) =>
  later.receivedAt - earlier.receivedAt >= SHORTEST_PACE_MS &&
  Math.abs(lagOf(later) - lagOf(earlier)) <= CLOCK_TOLERANCE_MS;

function ageOf(last, fix, sentAt) {
  // Some phones stamp fixes with the satellites' time, and only `sentAt` with their own wrong clock.
  if (last && isOnServerTime(last) && isOnServerTime(fix)) return 0;
  if (sentAt !== null) return sentAt - fix.phoneAt;
  if (!last || isOnServerTime(fix) || keepsPace(last, fix) || fix.phoneAt < last.phoneAt) return 0;
  return lagOf(fix) - (last.at - last.phoneAt);
}

/** A read ping as a fix, whose `at` is when it was taken on the server's clock. */
export function timeFix(last, ping, now) {
  const { lat, lng, accuracyM, speedMps, sentAt } = ping;
  const phoneAt = ping.phoneAt ?? now - (last ? lagOf(last) : 0);
  const fix = { lat, lng, accuracyM, speedMps, phoneAt, receivedAt: now, at: now };
  const age = ping.phoneAt === null ? 0 : ageOf(last, fix, sentAt);
  fix.at = now - Math.min(Math.max(age, 0), DAY);
  return fix;
}

/**
 * The time from one fix to the next. Fixes can arrive in a batch, so the phone's clock counts too,
 * up to the step beyond which it may have been corrected.
 */
export function elapsedBetween(earlier, later, longestPhoneStepMs) {
  const phoneStep = later.phoneAt - earlier.phoneAt;
  return Math.max(later.at - earlier.at, phoneStep <= longestPhoneStepMs ? phoneStep : 0, 0);
}

/** Whether a single fix, stamped before the live one, shows that the clock was set back. */
function isPlainCorrection({ fix: last, cameFrom }, fix, hasSentAt) {
  const isBehind = cameFrom && metresBetween(cameFrom, fix) < metresBetween(last, fix);
  return (
    (hasSentAt || isOnServerTime(fix)) &&
    last.phoneAt - fix.phoneAt > CLEAR_STEP_BACK_MS &&
    !isBehind &&
    canReach(last, fix, fix.at - last.at)
  );
}

/** Whether backdated fixes lead, step by step, from the live position to this fix. */
export const continuesRun = (run, fix) =>
  Boolean(run?.isFromHere) &&
  canReach(run.fix, fix, elapsedBetween(run.fix, fix, LONGEST_DOUBT_MS));

/**
 * Judges a fix that is stamped before the live one. A backlog closes in on the live position, while
 * a van with a corrected clock drives on from it or waits there.
 *
 * @returns {{isLive: boolean, backdated: object|null}} `backdated` is the run of such fixes so far.
 */
export function judgeBackdated(track, fix, hasSentAt) {
  const { fix: last, backdated: run } = track;
  if (fix.at < last.at) return { isLive: false, backdated: run };
  if (isPlainCorrection(track, fix, hasSentAt)) return { isLive: true, backdated: null };

  if (!run || fix.phoneAt <= run.fix.phoneAt) {
    const isFromHere = canReach(last, fix, Math.max(fix.at - last.at, ONE_STEP_MS));
    return { isLive: false, backdated: { fix, since: fix.receivedAt, isFromHere, stepsAway: 0 } };
  }

  const gained = metresBetween(last, fix) - metresBetween(last, run.fix);
  const isClosingIn = gained < -DRIFT_METRES;
  const isFromHere = !isClosingIn && continuesRun(run, fix);
  const stepsAway = run.stepsAway + Number(gained > DRIFT_METRES);
  const isLive =
    (keepsPace(run.fix, fix) && !isClosingIn) ||
    (isFromHere && stepsAway >= STEPS_AWAY) ||
    fix.receivedAt - run.since >= LONGEST_DOUBT_MS;
  return { isLive, backdated: { fix, since: run.since, isFromHere, stepsAway } };
}
