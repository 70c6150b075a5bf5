const METRES_A_DEGREE = 111_195;

/**
 * Metres east and north from one `{lat, lng}` to another. Treating the ground as flat is exact
 * enough between neighbouring points, and several times cheaper than spherical geometry.
 */
export function offsetBetween(from, to) {
  const degreesEast = ((to.lng - from.lng + 540) % 360) - 180;
  return {
    east: degreesEast * METRES_A_DEGREE * Math.cos((from.lat * Math.PI) / 180),
    north: (to.lat - from.lat) * METRES_A_DEGREE,
  };
}

export const lengthOf = ({ east, north }) => Math.sqrt(east * east + north * north);

/** Degrees clockwise from north, 0 to 359. */
export const bearingOf = ({ east, north }) =>
  (Math.round((Math.atan2(east, north) * 180) / Math.PI) + 360) % 360;

/** The change of direction between two offsets, 0 to π. It is 0 if either has no length. */
export function angleBetween(a, b) {
  const cosine = (a.east * b.east + a.north * b.north) / (lengthOf(a) * lengthOf(b));
  return Number.isFinite(cosine) ? Math.acos(Math.max(-1, Math.min(1, cosine))) : 0;
}

/** The place on the line from `a` to `b` nearest to `point`: its `share` of the way, and the `gap` to it. */
export function nearestOnLine(a, b, point) {
  const line = offsetBetween(a, b);
  const { east, north } = offsetBetween(a, point);
  const reach = (east * line.east + north * line.north) / (lengthOf(line) ** 2 || 1);
  const share = Math.min(1, Math.max(0, reach));
  const gap = lengthOf({ east: east - share * line.east, north: north - share * line.north });
  return { share, gap, line };
}
