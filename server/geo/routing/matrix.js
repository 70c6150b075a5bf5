import { setImmediate as nextTurn } from 'node:timers/promises';
import { metresBetween } from '#core/distance.js';
import { doorToDoorSeconds, sumOf, timeSteps } from '#core/eta/drive-time.js';
import { DOORSTEP_STREET, nullIfNoWay, toLocation } from './requests.js';
import { decodeShape, encodeShape, findRoads } from './roads.js';

// A step's time depends on the bends and the junction at its ends, so its neighbours are looked up too.
const NEIGHBOURS = 2;

/** Hashes a step's two ends to a small integer, a Map's quickest key. A rare clash mistimes one step. */
function keyOf(from, to) {
  let key = 0;
  for (const degrees of [from.lat, from.lng, to.lat, to.lng])
    key = Math.imul(key ^ (key >>> 15) ^ Math.round(degrees * 1e6), 0x9e3779b1);
  return key;
}

const keysOf = (shape) => shape.slice(1).map((to, at) => keyOf(shape[at], to));

/** Times paths. Those of one day share most of their roads, so each step is looked up only once. */
function createPathTimer(actor) {
  const stepSeconds = new Map();
  const isNew = (key) => !stepSeconds.has(key);

  async function learn(stretch) {
    const roads = await findRoads(actor, encodeShape(stretch));
    if (!roads) return;
    const steps = timeSteps(roads.shape, roads.edges);
    const found = new Map(keysOf(roads.shape).map((key, at) => [key, steps[at]?.seconds]));
    // The engine can move a stretch's ends a little. Those steps get the pace of the rest.
    const pace = sumOf(steps, 'seconds') / sumOf(steps, 'metres') || 0;
    keysOf(stretch).forEach((key, at) => {
      if (isNew(key))
        stepSeconds.set(key, found.get(key) ?? pace * metresBetween(stretch[at], stretch[at + 1]));
    });
  }

  /** Null if the engine cannot list the path's roads. */
  return async function secondsAlong(shape) {
    const keys = keysOf(shape);
    const first = keys.findIndex(isNew);
    if (first >= 0) {
      const last = keys.findLastIndex(isNew);
      await learn(shape.slice(Math.max(0, first - NEIGHBOURS), last + 2 + NEIGHBOURS));
      if (isNew(keys[first])) return null;
    }
    return keys.reduce((sum, key) => sum + stepSeconds.get(key), 0);
  };
}

/** How each point is left and reached, as in a route; null for one that is off the map. */
async function findEnds(actor, points) {
  const isNearRoad = async (options) =>
    (
      await actor.locate({
        locations: points.map((point) => toLocation(point, options)),
        costing: 'auto',
      })
    ).map(({ edges }) => edges?.length > 0);
  const isOnMap = await isNearRoad();
  const hasStreet = await isNearRoad(DOORSTEP_STREET);
  return points.map((point, at) =>
    isOnMap[at]
      ? { source: toLocation(point), target: toLocation(point, hasStreet[at] && DOORSTEP_STREET) }
      : null,
  );
}

/** One search for the paths between all these ends. Gives `(from, to)` → an encoded path, if any. */
async function findPaths(actor, ends) {
  const answer = await actor
    .matrix({
      sources: ends.map(({ source }) => source),
      targets: ends.map(({ target }) => target),
      costing: 'auto',
      shape_format: 'polyline6',
      verbose: false,
    })
    .catch(nullIfNoWay);
  return (from, to) => answer?.sources_to_targets.shapes[ends.indexOf(from)][ends.indexOf(to)];
}

/**
 * Seconds from each point to each other, null where there is no route. The engine's own times are
 * not used: its paths are timed as routes are, so that a planned drive agrees with its live ETA.
 * A pair that this cannot time, such as one up a private road, is left to `findRoute`.
 */
export async function findDriveTimes(actor, points, findRoute) {
  if (!points.length) return [];
  const ends = await findEnds(actor, points);
  const pathBetween = ends.some(Boolean) && (await findPaths(actor, ends.filter(Boolean)));
  const secondsAlong = createPathTimer(actor);

  async function secondsBetween(row, column) {
    if (!ends[row] || !ends[column]) return null;
    if (row === column) return 0;
    const [from, to] = [points[row], points[column]];
    const shape = decodeShape(pathBetween(ends[row], ends[column]) ?? '');
    const seconds = shape.length ? await secondsAlong(shape) : null;
    if (seconds !== null) return doorToDoorSeconds({ from, to, shape }, seconds);
    return (await findRoute(from, to))?.seconds ?? null;
  }

  const rows = points.map(() => []);
  for (const [row, seconds] of rows.entries()) {
    for (const column of points.keys()) seconds.push(await secondsBetween(row, column));
    // Known roads need no engine call, and so would never let a ping in.
    await nextTurn();
  }
  return rows;
}
