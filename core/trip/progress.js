import { SECOND } from '../calendar-days.js';
import { dwellAfter } from './arrival.js';
import { admitPing, NO_TRACK } from './track.js';

/**
 * All that pings change about a trip, as plain JSON. `eta` is null or `{seconds, at, isKept}`: the
 * time left as of `at`, and whether it is only kept from earlier, for want of a route.
 * `firstEta` is later set against the time that the drive took.
 * Of two copies, the one with the higher `version` has seen the later ping.
 */
export const NO_PROGRESS = { version: 0, track: NO_TRACK, dwellMs: 0, eta: null, firstEta: null };

/** The filter and the arrival timer, for one ping. The ETA is left to whoever has the route. */
export function advance(progress, ping, { destination, approximate }, now) {
  const { track, fixes, refused } = admitPing(progress.track, ping, now);
  if (track === progress.track) return { progress, fixes, refused };

  const canArrive = destination && !approximate;
  const { eta, firstEta } = progress;
  let { dwellMs } = progress;
  let previous = progress.track.fix;
  for (const fix of fixes) {
    dwellMs = canArrive ? dwellAfter(dwellMs, previous, fix, destination) : 0;
    previous = fix;
  }
  const version = Math.max(progress.version + 1, now);
  return { progress: { version, track, dwellMs, eta, firstEta }, fixes, refused };
}

export const withEta = ({ version, track, dwellMs, firstEta }, eta) => ({
  version,
  track,
  dwellMs,
  eta,
  firstEta: firstEta ?? eta,
});

/** Once the destination has moved, the ETAs and the arrival timer mean nothing. */
export const forNewDestination = ({ version, track }) => ({
  ...NO_PROGRESS,
  version: version + 1,
  track,
});

/** With no route, the last ETA keeps counting down. Once it has run out there is none. */
export function keepEta(eta, fix) {
  if (!eta || fix.at - eta.at >= eta.seconds * SECOND) return null;
  return { ...eta, isKept: true };
}
