import pLimit from 'p-limit';
import { timeRoute } from '#core/eta/drive-time.js';
import { createActor, tilesDirIn } from './engine.js';
import { findDriveTimes } from './matrix.js';
import { DOORSTEP_STREET, nullIfNoWay, toLocation } from './requests.js';
import { asOneRoad, findRoads } from './roads.js';

// Engine calls share libuv's four threads with file I/O.
const CALLS_IN_FLIGHT = 2;
const CALLS_WAITING = 2000;

// A moving van may be on any road this near its fix that runs its way.
const MOVING_RADIUS_METRES = 25;
// Checking that the nearest road leads somewhere is half the cost of a town route.
const ANY_REACH = { minimum_reachability: 0 };

/** Routes on the tiles that `buildRoutingTiles` left in a region's folder. */
export function openRouter(dir) {
  const actor = createActor(tilesDirIn(dir));
  const engine = pLimit(CALLS_IN_FLIGHT);
  // Day plans take turns in one of the engine's places, so live trips always have the other.
  const dayPlanLane = pLimit(1);

  function search(from, to) {
    return actor.route({ locations: [from, to], costing: 'auto', directions_type: 'none' });
  }

  /** The first try is quick and choosy about roads, and nearly always enough. */
  async function findLeg(from, to, heading) {
    const moving = heading == null ? {} : { heading, radius: MOVING_RADIUS_METRES };
    const firstTry = await search(
      toLocation(from, { ...ANY_REACH, ...moving }),
      toLocation(to, { ...ANY_REACH, ...DOORSTEP_STREET }),
    ).catch(nullIfNoWay);
    const answer = firstTry ?? (await search(toLocation(from), toLocation(to)));
    return answer.trip.legs[0];
  }

  async function findRoute(from, to, heading) {
    const leg = await findLeg(from, to, heading).catch(nullIfNoWay);
    if (!leg) return null;
    return timeRoute({ from, to, ...((await findRoads(actor, leg.shape)) ?? asOneRoad(leg)) });
  }

  /**
   * The drive between two `{lat, lng}` points as `timeRoute` describes it, or null when one is off
   * the map or no road joins them. Rejects when the engine fails or too many calls are waiting.
   */
  async function route(from, to, { heading } = {}) {
    if (engine.pendingCount >= CALLS_WAITING) throw new Error('The routing engine is too busy.');
    return engine(findRoute, from, to, heading);
  }

  const matrix = (points) => dayPlanLane(engine, findDriveTimes, actor, points, findRoute);

  return { route, matrix };
}
