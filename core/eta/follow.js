import { metresBetween } from '../distance.js';
import { observePace, secondsAtPace, UNKNOWN_PACE } from './pace.js';
import { findSpot, packPath, startOf } from './path.js';
import { bearingOf, lengthOf, offsetBetween } from './plane.js';

const ROUTE_EVERY_MS = 60_000;
const ROUTE_EVERY_METRES = 500;

// A parked phone wanders by about its accuracy, and never less than this.
const STANDING_METRES = 20;
const OFF_ROUTE_METRES = 50;
// The van may have driven on for this long while a route was being found.
const ROUTING_MS = 10_000;
const NO_MOVE = { east: 0, north: 0 };

const etaOf = ({ pace, spot }) => Math.round(secondsAtPace(pace, spot));
const answer = (state) => ({ state, etaSeconds: etaOf(state), offRoute: state.offRoute });

const stretch = (from, to, real) => ({
  real,
  usual: from.secondsLeft - to.secondsLeft,
  clear: from.clearSecondsLeft - to.clearSecondsLeft,
});

/** The state of a van at the start of a route. It is plain JSON, and never changed in place. */
export function startFollowing(route, now) {
  const path = packPath(route);
  return {
    path,
    spot: startOf(path),
    spotAt: now,
    lastMove: null,
    heading: undefined,
    offRoute: false,
    pace: UNKNOWN_PACE,
  };
}

/**
 * Moves the ETA along the route to a fix `{lat, lng, accuracyM, at}`. Only progress lowers it: it
 * holds while the van stands still or is off the route.
 *
 * @returns `{state, etaSeconds, offRoute}`
 */
export function follow(state, fix) {
  const move = state.lastMove ? offsetBetween(state.lastMove, fix) : NO_MOVE;
  if (state.lastMove && lengthOf(move) < Math.max(STANDING_METRES, fix.accuracyM ?? 0)) {
    return answer(state);
  }

  const seconds = Math.max(0, fix.at - state.spotAt) / 1000;
  const toleranceMetres = OFF_ROUTE_METRES + (fix.accuracyM ?? 0);
  const spot = findSpot(state.path, state.spot, fix, { move, seconds, toleranceMetres });
  // A detour that rejoins the route says nothing about the pace along it.
  const showsPace = spot && !state.offRoute && state.lastMove;
  return answer({
    path: state.path,
    spot: spot ?? state.spot,
    spotAt: spot ? fix.at : state.spotAt,
    lastMove: { lat: fix.lat, lng: fix.lng },
    heading: state.lastMove ? bearingOf(move) : state.heading,
    offRoute: !spot,
    pace: showsPace ? observePace(state.pace, stretch(state.spot, spot, seconds)) : state.pace,
  });
}

/**
 * Whether to ask the engine for a route from this fix: when there is none or the van has left it,
 * and then at most every 60 s or 500 m since `lastCall` (`{at, lat, lng}` or null).
 */
export function shouldRoute(state, lastCall, fix) {
  if (state && !state.offRoute) return false;
  if (!lastCall) return true;
  return (
    fix.at - lastCall.at >= ROUTE_EVERY_MS || metresBetween(lastCall, fix) > ROUTE_EVERY_METRES
  );
}

/** The van's direction in degrees, if known, so that a new route does not begin with a U-turn. */
export const headingOf = (state) => state?.heading;

/**
 * Switches to a new route, keeping what is known of the van's pace. `fix` is the newest one, which
 * may be further on than the one that the route was asked from.
 *
 * @returns `{state, etaSeconds, offRoute}`
 */
export function adoptRoute(state, route, fix) {
  const fresh = startFollowing(route, fix.at - ROUTING_MS);
  const known = { pace: state?.pace ?? UNKNOWN_PACE, heading: state?.heading };
  return follow({ ...fresh, ...known }, fix);
}
