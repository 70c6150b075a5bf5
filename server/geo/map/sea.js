import { isClosed, joinLines, wind } from './geometry.js';

// Bridges and piers stand in the sea. More roads than this mean that the coast was closed wrongly.
const MAX_FLOODED_SHARE = 0.05;

/**
 * OpenStreetMap has no sea, only coastlines with the water on their right. This closes them along
 * the edge of the region's `box`, and returns the rings of the sea, islands included. An extract
 * can cut a coast anywhere, so a sea that would flood the `landPoints` is left out.
 */
export function seaRings(coastlines, box, landPoints) {
  const coasts = joinLines(coastlines, { keepDirection: true });
  if (coasts.length === 0) return [];
  const islands = coasts.filter(isClosed).map((ring) => wind(ring, { isHole: true }));
  const shores = coasts.filter((coast) => !isClosed(coast));
  const waters = shores.length > 0 ? closeShores(shores, box) : [cornersOf(box)];
  const rings = [...waters, ...islands];

  const isFlooded = (point) => rings.filter((ring) => contains(ring, point)).length % 2 === 1;
  return landPoints.filter(isFlooded).length > landPoints.length * MAX_FLOODED_SHARE ? [] : rings;
}

function cornersOf([left, top, right, bottom]) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** The nearest point of the box's edge, and how far round it is: 0 to 4, clockwise. */
function nearestEdge([x, y], [left, top, right, bottom]) {
  const across = (x - left) / (right - left);
  const down = (y - top) / (bottom - top);
  return [
    { gap: y - top, point: [x, top], round: across },
    { gap: right - x, point: [right, y], round: 1 + down },
    { gap: bottom - y, point: [x, bottom], round: 3 - across },
    { gap: x - left, point: [left, y], round: 4 - down },
  ].reduce((best, edge) => (edge.gap < best.gap ? edge : best));
}

function closeShores(lines, box) {
  const corners = cornersOf(box);
  const shores = lines.map((line) => ({
    line,
    start: nearestEdge(line[0], box),
    end: nearestEdge(line.at(-1), box),
  }));
  const unused = new Set(shores);
  const rings = [];
  for (let shore of unused) {
    const stretches = [];
    while (unused.delete(shore)) {
      const { start, line, end } = shore;
      const wayTo = (other) => (other.start.round - end.round + 4) % 4;
      shore = shores.reduce((best, other) => (wayTo(other) < wayTo(best) ? other : best));
      stretches.push([start.point], line, [end.point]);
      for (let corner = Math.ceil(end.round); corner < end.round + wayTo(shore); corner++) {
        stretches.push([corners[corner % 4]]);
      }
    }
    rings.push(stretches.flat());
  }
  return rings;
}

function contains(ring, [x, y]) {
  let inside = false;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    const [a, b] = [ring[i], ring[j]];
    const crosses = a[1] > y !== b[1] > y;
    if (crosses && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) inside = !inside;
  }
  return inside;
}
