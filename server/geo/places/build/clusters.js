/**
 * Splits points into runs that have one key and lie together, so that two Church Streets stay two.
 * The points must come ordered by key, then latitude. Sweeping northwards, a cluster is finished
 * once it is left behind, so memory holds a few streets even if the name has thousands.
 */
export function* clusters(points, gapDegrees) {
  let open = [];
  for (const point of points) {
    const isBehind = ({ key, north }) => key !== point.key || point.lat - north > gapDegrees;
    const gapEast = gapDegrees / Math.cos((point.lat * Math.PI) / 180);
    let home;
    const stillOpen = [];
    for (const cluster of open) {
      if (isBehind(cluster)) {
        yield cluster.points;
      } else if (point.lng < cluster.west - gapEast || point.lng > cluster.east + gapEast) {
        stillOpen.push(cluster);
      } else {
        home = home ? merge(home, cluster) : cluster;
      }
    }
    home ??= { key: point.key, west: point.lng, east: point.lng, points: [] };
    home.points.push(point);
    home.north = point.lat;
    home.west = Math.min(home.west, point.lng);
    home.east = Math.max(home.east, point.lng);
    stillOpen.push(home);
    open = stillOpen;
  }
  for (const cluster of open) yield cluster.points;
}

const merge = (a, b) => ({
  key: a.key,
  west: Math.min(a.west, b.west),
  east: Math.max(a.east, b.east),
  points: a.points.concat(b.points),
});

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The distinct values that are not empty, commonest first. */
export const byFrequency = (values) =>
  [...groupBy(values.filter(Boolean), (value) => value)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([value]) => value);

/** The point nearest to the average, which unlike the average is on the street. */
export function middlemost(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const [lat, lng] = [mean('lat'), mean('lng')];
  const offset = (point) => (point.lat - lat) ** 2 + (point.lng - lng) ** 2;
  const best = points.reduce((a, b) => (offset(b) < offset(a) ? b : a));
  return { lat: best.lat, lng: best.lng };
}
