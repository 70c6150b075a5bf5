import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { timeRoute } from '#core/eta/drive-time.js';
import { createActor, tilesDirIn } from './engine.js';
import { readRoads, roadsRequest } from './roads.js';

// Engine calls share libuv's four threads with file I/O.
const CALLS_IN_FLIGHT = 2;
const CALLS_WAITING = 2000;
const REMEMBERED_PAIRS = 50_000;

// Without a cutoff, a point far off the map gets a plausible route from the map's edge.
const SEARCH_CUTOFF_METRES = 1000;
// A moving van may be on any road this near its fix that runs its way.
const MOVING_RADIUS_METRES = 25;
// Checking that the nearest road leads somewhere is half the cost of a town route.
const ANY_REACH = { minimum_reachability: 0 };
// A house beside a motorway, or above a tunnel, is not reached from it.
const DOORSTEP_STREET = {
  search_cutoff: 150,
  search_filter: { max_road_class: 'trunk', exclude_tunnel: true },
};

const TOO_FAR = 154;
const UNCONNECTED = 170;
const OFF_MAP = 171;
const NO_PATH = 442;
const NO_MATCH = [443, 444];

/** Turns the engine's refusals with these codes into null. Any other error is a fault. */
const nullOn = (codes) => (error) => {
  if (codes.includes(error.code)) return null;
  throw error;
};

const toLocation = ({ lat, lng }, options) => ({
  lat,
  lon: lng,
  search_cutoff: SEARCH_CUTOFF_METRES,
  ...options,
});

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
    ).catch(nullOn([UNCONNECTED, OFF_MAP, NO_PATH]));
    const answer = firstTry ?? (await search(toLocation(from), toLocation(to)));
    return answer.trip.legs[0];
  }

  async function findRoute(from, to, heading) {
    const leg = await findLeg(from, to, heading).catch(
      nullOn([TOO_FAR, UNCONNECTED, OFF_MAP, NO_PATH]),
    );
    if (!leg) return null;
    const answer = await actor
      .traceAttributes({ costing: 'auto', ...roadsRequest(leg.shape) })
      .catch(nullOn([OFF_MAP, NO_PATH, ...NO_MATCH]));
    return timeRoute({ from, to, ...readRoads(leg, answer) });
  }

  /**
   * The drive between two `{lat, lng}` points as `timeRoute` describes it, or null when one is off
   * the map or no road joins them. Rejects when the engine fails or too many calls are waiting.
   */
  async function route(from, to, { heading } = {}) {
    if (engine.pendingCount >= CALLS_WAITING) throw new Error('The routing engine is too busy.');
    return engine(findRoute, from, to, heading);
  }

  const pairs = new LRUCache({
    max: REMEMBERED_PAIRS,
    fetchMethod: async (_key, _stale, { context: [from, to] }) =>
      (await dayPlanLane(route, from, to))?.seconds ?? null,
  });

  /**
   * Seconds from each point to each other, null where there is no route. Each pair is a full route,
   * not the engine's own matrix, so that a planned drive and its live ETA start from the same figure.
   */
  async function matrix(points) {
    const rows = [];
    for (const from of points) {
      const row = [];
      for (const to of points) {
        const key = [from.lat, from.lng, to.lat, to.lng].join();
        row.push(await pairs.fetch(key, { context: [from, to] }));
      }
      rows.push(row);
    }
    return rows;
  }

  return { route, matrix };
}
