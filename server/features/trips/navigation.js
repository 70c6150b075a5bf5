import { MINUTE } from '#core/calendar-days.js';
import { adoptRoute, follow, headingOf, shouldRoute } from '#core/eta/follow.js';
import { elapsedBetween } from '#core/trip/phone-clock.js';
import { keepEta } from '#core/trip/progress.js';

const LONGEST_PHONE_STEP_MS = 2 * MINUTE;

const etaAt = (fix, seconds, isKept) => ({ seconds, at: fix.at, isKept });

/**
 * Keeps each trip's ETA by following a stored route. The route lives in memory only: a process
 * without one asks the router again.
 */
export function createNavigator({ adapters, log }) {
  /** The trip's newest fix, on a clock that runs with the drive even when fixes arrive in a batch. */
  function catchUp(trip) {
    const { fix } = trip.progress.track;
    trip.navigation ??= {
      state: null,
      lastCall: null,
      isAsking: false,
      isLost: false,
      fix,
      driveTime: fix.at,
    };
    const { navigation } = trip;
    navigation.driveTime += elapsedBetween(navigation.fix, fix, LONGEST_PHONE_STEP_MS);
    navigation.fix = fix;
    return {
      lat: fix.lat,
      lng: fix.lng,
      speedMps: fix.speedMps,
      accuracyM: fix.accuracyM,
      at: navigation.driveTime,
    };
  }

  /** The ETA at the trip's newest fix, with no call to the router. */
  function etaAfterFix(trip) {
    if (!trip.destination) return null;
    const step = catchUp(trip);
    const { navigation, progress } = trip;
    if (!navigation.state) return keepEta(progress.eta, navigation.fix);

    const { state, etaSeconds, offRoute } = follow(navigation.state, step);
    navigation.state = state;
    if (offRoute && navigation.isLost) return keepEta(progress.eta, navigation.fix);
    return etaAt(navigation.fix, etaSeconds, offRoute);
  }

  async function askRouter(trip, from, onEta) {
    const { navigation } = trip;
    const askedAt = navigation.fix;
    navigation.lastCall = from;
    navigation.isAsking = true;
    const route = await adapters.geo.router
      .route(from, trip.destination, { heading: headingOf(navigation.state) })
      .catch((err) => {
        log.warn({ err }, 'Routing failed');
        return null;
      });
    navigation.isAsking = false;
    navigation.isLost = !route;
    if (!route || trip.endedAt !== null || trip.navigation !== navigation) return;

    const { state, etaSeconds, offRoute } = adoptRoute(navigation.state, route, catchUp(trip));
    navigation.state = state;
    // A route from this very fix holds even where the fix is off the road, as in a yard.
    const eta = etaAt(navigation.fix, etaSeconds, offRoute && navigation.fix !== askedAt);
    routeIfDue(trip, onEta);
    await onEta(trip, eta);
  }

  /** Asks for a route if one is needed and allowed. Pings do not wait: `onEta` gets the result. */
  function routeIfDue(trip, onEta) {
    if (!trip.destination || !trip.progress.track.fix) return;
    const step = catchUp(trip);
    const { state, lastCall, isAsking } = trip.navigation;
    if (isAsking || !shouldRoute(state, lastCall, step)) return;
    askRouter(trip, step, onEta).catch((err) =>
      log.error({ err }, 'A new route could not be used'),
    );
  }

  return { etaAfterFix, routeIfDue };
}
