import { metresBetween } from '#core/distance.js';

const toPoint = ([lat, lng]) => ({ lat, lng });

export const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

export function boundsOf(points, bounds = { south: 90, west: 180, north: -90, east: -180 }) {
  for (const [lat, lng] of points) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

export const centreOf = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** A line's length in metres, and the point at any share of it. */
export function measure(line) {
  const points = line.map(toPoint);
  const reached = [0];
  for (let index = 1; index < points.length; index++) {
    reached.push(reached[index - 1] + metresBetween(points[index - 1], points[index]));
  }
  const metres = reached.at(-1);
  function at(share) {
    const index = reached.findIndex((distance) => distance > share * metres);
    if (index < 0) return points.at(-1);
    const leg = reached[index] - reached[index - 1];
    return between(points[index - 1], points[index], (share * metres - reached[index - 1]) / leg);
  }
  return { metres, at };
}

/** `ring` is flat: lat, lng, lat, lng... */
export function ringContains(ring, { lat, lng }) {
  let inside = false;
  for (let at = 0, before = ring.length - 2; at < ring.length; before = at, at += 2) {
    if (ring[at] > lat === ring[before] > lat) continue;
    const share = (lat - ring[at]) / (ring[before] - ring[at]);
    if (lng < ring[at + 1] + share * (ring[before + 1] - ring[at + 1])) inside = !inside;
  }
  return inside;
}
