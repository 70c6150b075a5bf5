import { DAY, HOUR } from '../calendar-days.js';

export const LINK_LIFETIME_MS = 12 * HOUR;
export const POSITIONS_KEPT_MS = 7 * DAY;

/** Why a trip ended → what that does to its job. Stopping the sharing leaves the job en route. */
const JOB_ACTIONS = {
  arrived: 'arrive',
  stopped: null,
  cancelled: 'cancelTrip',
  expired: 'cancelTrip',
};

export const END_REASONS = Object.keys(JOB_ACTIONS);
export const jobActionFor = (reason) => JOB_ACTIONS[reason];

export const isLinkExpired = (trip, now) => now >= trip.startedAt + LINK_LIFETIME_MS;

/** `{endedAt, endReason}`, or null while under way. An overdue trip is over before that is stored. */
export function endingOf(trip, now) {
  if (trip.endedAt !== null) return { endedAt: trip.endedAt, endReason: trip.endReason };
  if (!isLinkExpired(trip, now)) return null;
  return { endedAt: trip.startedAt + LINK_LIFETIME_MS, endReason: 'expired' };
}
