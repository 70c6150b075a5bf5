import polyline from '@mapbox/polyline';
import pLimit from 'p-limit';
import { createActor, tilesDirIn } from './engine.js';

// Engine calls share libuv's four threads with file I/O.
const CALLS_IN_FLIGHT = 2;
const CALLS_WAITING = 500;
const SEARCH_CUTOFF_METRES = 1000;
const NO_ROUTE_CODES = [154, 170, 171, 442, 443];

const toLocation = ({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SEARCH_CUTOFF_METRES });

export function openRouter(dir) {
  const actor = createActor(tilesDirIn(dir));
  const limit = pLimit(CALLS_IN_FLIGHT);

  async function call(action, request) {
    if (limit.pendingCount >= CALLS_WAITING) throw new Error('The routing engine is too busy.');
    try {
      return await limit(() => actor[action]({ costing: 'auto', ...request }));
    } catch (error) {
      if (NO_ROUTE_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  async function route(from, to, { heading } = {}) {
    const answer = await call('route', {
      locations: [{ ...toLocation(from), heading: heading ?? undefined }, toLocation(to)],
      directions_type: 'none',
    });
    if (!answer) return null;
    const [{ shape, summary }] = answer.trip.legs;
    return {
      seconds: Math.round(summary.time),
      metres: Math.round(summary.length * 1000),
      points: polyline.decode(shape, 6),
    };
  }

  async function matrix(points) {
    const rows = [];
    for (const from of points) {
      const row = await Promise.all(points.map((to) => route(from, to)));
      rows.push(row.map((leg) => leg?.seconds ?? null));
    }
    return rows;
  }

  return { route, matrix };
}
