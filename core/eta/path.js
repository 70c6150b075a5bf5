import { angleBetween, lengthOf, nearestOnLine, offsetBetween } from './plane.js';

// A path is one flat array of numbers, since thousands are held at once. Each point takes five.
const [LAT, LNG, METRES, SECONDS_LEFT, CLEAR_SECONDS_LEFT, STRIDE] = [0, 1, 2, 3, 4, 5];

const SHAPE_TOLERANCE_METRES = 6;
const TIME_TOLERANCE_SECONDS = 4;

const LOOK_BACK_METRES = 30;
// How much road a van can have covered: by the time passed, and by the straight line it has moved.
const TOP_METRES_A_SECOND = 70;
const MOST_WINDING = 3;
const HAIRPIN_METRES = 300;
// In metres of gap: the price of each metre by which a match leaps, and of facing the wrong way.
const LEAP_PRICE = 0.15;
const WRONG_WAY_PRICE = 40;

/** Douglas-Peucker that also keeps the points where the speed changes. Returns their indexes. */
function pointsWorthKeeping(places, secondsLeft) {
  const kept = new Set([0, places.length - 1]);
  const spans = [[0, places.length - 1]];
  while (spans.length > 0) {
    const [first, last] = spans.pop();
    let worst = { at: null, error: 1 };
    for (let at = first + 1; at < last; at++) {
      const { share, gap } = nearestOnLine(places[first], places[last], places[at]);
      const evenly = secondsLeft[first] + share * (secondsLeft[last] - secondsLeft[first]);
      const drift = Math.abs(secondsLeft[at] - evenly);
      const error = Math.max(gap / SHAPE_TOLERANCE_METRES, drift / TIME_TOLERANCE_SECONDS);
      if (error > worst.error) worst = { at, error };
    }
    if (worst.at === null) continue;
    kept.add(worst.at);
    spans.push([first, worst.at], [worst.at, last]);
  }
  return [...kept].sort((a, b) => a - b);
}

/** For a route that gives only its total: the same speed all the way. */
function spreadEvenly(places, seconds) {
  let metres = 0;
  const along = places.map(
    (place, at) => (metres += lengthOf(offsetBetween(places[at - 1] ?? place, place))),
  );
  return along.map((covered) => seconds * (1 - covered / (metres || 1)));
}

export function packPath(route) {
  const places = route.points.map(([lat, lng]) => ({ lat, lng }));
  if (places.length === 1) places.push(places[0]);
  const secondsLeft = route.secondsLeft ?? spreadEvenly(places, route.seconds);
  const clearSecondsLeft = route.clearSecondsLeft ?? secondsLeft;
  const kept = pointsWorthKeeping(places, secondsLeft);
  const path = [];
  let metres = 0;
  kept.forEach((at, order) => {
    const place = places[at];
    metres += lengthOf(offsetBetween(places[kept[order - 1] ?? at], place));
    path.push(place.lat, place.lng, metres, secondsLeft[at] ?? 0, clearSecondsLeft[at] ?? 0);
  });
  // A copy has none of the spare capacity that pushing leaves.
  return path.slice();
}

const placeAt = (path, index) => ({ lat: path[index + LAT], lng: path[index + LNG] });

/** A place on the path, `share` of the way along the step that starts at `index`. */
function spotAt(path, index, share) {
  const read = (field) =>
    path[index + field] + share * (path[index + STRIDE + field] - path[index + field]);
  return {
    index,
    lat: read(LAT),
    lng: read(LNG),
    metres: read(METRES),
    secondsLeft: read(SECONDS_LEFT),
    clearSecondsLeft: read(CLEAR_SECONDS_LEFT),
  };
}

export const startOf = (path) => spotAt(path, 0, 0);

/**
 * The spot that a van has most likely reached, or null if it has left the path. Only the stretch
 * that it can have covered in the `seconds` since the spot `from` is searched, and where that stretch passes the
 * same place twice, the distance and direction of its last `move` decide.
 */
export function findSpot(path, from, fix, { move, seconds, toleranceMetres }) {
  const windingMetres = MOST_WINDING * lengthOf(offsetBetween(from, fix)) + HAIRPIN_METRES;
  const reachMetres = Math.min(seconds * TOP_METRES_A_SECOND + toleranceMetres, windingMetres);
  const expected = from.metres + lengthOf(move);
  let best = null;
  let bestPrice = Infinity;
  for (let index = from.index; index + STRIDE < path.length; index += STRIDE) {
    if (path[index + METRES] > from.metres + reachMetres) break;
    const { share, gap, line } = nearestOnLine(
      placeAt(path, index),
      placeAt(path, index + STRIDE),
      fix,
    );
    if (gap > toleranceMetres) continue;
    const spot = spotAt(path, index, share);
    const advance = spot.metres - from.metres;
    if (advance < -LOOK_BACK_METRES - toleranceMetres || advance > reachMetres) continue;
    const wrongWay = angleBetween(move, line) / Math.PI;
    const price = gap + LEAP_PRICE * Math.abs(spot.metres - expected) + WRONG_WAY_PRICE * wrongWay;
    if (price >= bestPrice) continue;
    best = advance > 0 ? spot : from;
    bestPrice = price;
  }
  return best;
}
