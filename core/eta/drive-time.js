import { angleBetween, lengthOf, offsetBetween } from './plane.js';

// What a van keeps up on each class of road, however high the limit.
const TOP_KPH = {
  motorway: 120,
  trunk: 105,
  primary: 85,
  secondary: 75,
  tertiary: 65,
  unclassified: 50,
  residential: 40,
  service_other: 25,
};
// With no limit on the map the engine slows these roads in towns, though nothing crosses them.
const UNSIGNED_EXPRESSWAY_KPH = { motorway: 105, trunk: 85 };
const OFF_MAP_KPH = 20;
const SIDEWAYS_ACCELERATION = 3.5; // m/s²
const SHORTEST_BEND_METRES = 30;

// Average waits, fitted on real drives. docs/eta.md has the method.
const SIDE_ROAD_SECONDS = 0.7;
const SIGNAL_SECONDS = 4;
const PULL_UP_SECONDS = 8;
// Valhalla's road density runs from 0 to 15; this is a city's. Country side roads cost next to nothing.
const CITY_DENSITY = 11;

// A shorter step from the address to the road is a pavement or a GPS error, not a drive.
const OFF_MAP_FROM_METRES = 45;

function cruisingKph({ roadClass, isRamp, engineKph, limitKph }) {
  if (limitKph) return Math.min(engineKph, limitKph, TOP_KPH[roadClass]);
  const expressway = isRamp ? 0 : (UNSIGNED_EXPRESSWAY_KPH[roadClass] ?? 0);
  return Math.min(Math.max(engineKph, expressway), TOP_KPH[roadClass]);
}

function waitAfter({ roadClass, sideRoads, hasSignal, density }) {
  const crossing = roadClass === 'motorway' ? 0 : sideRoads;
  const builtUp = Math.min(1, density / CITY_DENSITY);
  return crossing * builtUp * SIDE_ROAD_SECONDS + (hasSignal ? SIGNAL_SECONDS : 0);
}

/** Metres a second at which the bend between two steps of the shape is comfortable. */
function speedThroughBend(before, after) {
  if (!before || !after) return Infinity;
  const metres = Math.max(SHORTEST_BEND_METRES, (lengthOf(before) + lengthOf(after)) / 2);
  return Math.sqrt((SIDEWAYS_ACCELERATION * metres) / angleBetween(before, after));
}

/** For each step of the shape: its end, and the seconds that it takes usually and on a clear road. */
export function timeSteps(shape, edges) {
  const lines = shape.slice(1).map((point, at) => offsetBetween(shape[at], point));
  const steps = [];
  for (const edge of edges) {
    const cruise = (edge.isFerry ? edge.engineKph : cruisingKph(edge)) / 3.6;
    for (let at = steps.length; at < edge.lastPoint; at++) {
      const metres = lengthOf(lines[at]);
      const into = Math.min(cruise, speedThroughBend(lines[at - 1], lines[at]));
      const outOf = Math.min(cruise, speedThroughBend(lines[at], lines[at + 1]));
      const wait = at === edge.lastPoint - 1 ? waitAfter(edge) : 0;
      const seconds = (2 * metres) / (into + outOf) + wait;
      steps.push({ to: shape[at + 1], metres, seconds, clearSeconds: metres / cruise });
    }
  }
  return steps;
}

/** The stretch between a place and the nearest mapped road, if it is long enough to drive. */
function offMapSteps(from, to) {
  const metres = lengthOf(offsetBetween(from, to));
  const seconds = metres / (OFF_MAP_KPH / 3.6);
  return metres < OFF_MAP_FROM_METRES ? [] : [{ to, metres, seconds, clearSeconds: seconds }];
}

export const sumOf = (steps, key) => steps.reduce((sum, step) => sum + step[key], 0);

/** The whole drive's seconds, as `timeRoute` gives them, for a path whose own time is known. */
export function doorToDoorSeconds({ from, to, shape }, pathSeconds) {
  const offMap = [...offMapSteps(from, shape[0]), ...offMapSteps(shape.at(-1), to)];
  const seconds = pathSeconds + sumOf(offMap, 'seconds');
  return Math.round(seconds > 0 ? seconds + PULL_UP_SECONDS : 0);
}

/**
 * Times the engine's path between two places: cruising speed by road, slower through bends, and
 * waits at side roads and signals.
 *
 * @param shape the path's `{lat, lng}` points
 * @param edges its roads in order, each reaching to the index `lastPoint` of the shape
 * @returns `{seconds, metres, points, secondsLeft, clearSecondsLeft}`. The last two run beside
 *   `points`: the usual time from each point, and the time at cruising speed with no stops.
 */
export function timeRoute({ from, to, shape, edges }) {
  const leadIn = offMapSteps(from, shape[0]);
  const steps = [...leadIn, ...timeSteps(shape, edges), ...offMapSteps(shape.at(-1), to)];
  const places = [leadIn.length > 0 ? from : shape[0], ...steps.map((step) => step.to)];
  const metres = sumOf(steps, 'metres');

  function leftFromEachPoint(key, atEnd) {
    const left = [atEnd];
    for (let at = steps.length - 1; at >= 0; at--) left.push(left.at(-1) + steps[at][key]);
    return left.reverse();
  }
  const secondsLeft = leftFromEachPoint('seconds', metres > 0 ? PULL_UP_SECONDS : 0);

  return {
    seconds: Math.round(secondsLeft[0]),
    metres: Math.round(metres),
    points: places.map(({ lat, lng }) => [lat, lng]),
    secondsLeft,
    clearSecondsLeft: leftFromEachPoint('clearSeconds', 0),
  };
}
