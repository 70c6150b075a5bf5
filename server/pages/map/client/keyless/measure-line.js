// An angle is taken over this many pixels each way, which smooths the corners of a curve.
const ANGLE_REACH = 6;

/** A line of {x, y} points that can be walked by distance. */
export function measureLine(points) {
  const distances = [0];
  for (let i = 1; i < points.length; i++) {
    const [a, b] = [points[i - 1], points[i]];
    distances.push(distances[i - 1] + Math.hypot(b.x - a.x, b.y - a.y));
  }

  let segment = 1;
  function pointAt(distance) {
    while (segment > 1 && distance < distances[segment - 1]) segment--;
    while (segment < points.length - 1 && distance > distances[segment]) segment++;
    const [a, b] = [points[segment - 1], points[segment]];
    const start = distances[segment - 1];
    const share = (distance - start) / (distances[segment] - start);
    return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
  }

  return {
    length: distances[points.length - 1],
    pointAt,
    /** The heading there, in radians, for someone walking forwards (1) or backwards (-1). */
    angleAt(distance, direction) {
      const behind = pointAt(distance - direction * ANGLE_REACH);
      const ahead = pointAt(distance + direction * ANGLE_REACH);
      return Math.atan2(ahead.y - behind.y, ahead.x - behind.x);
    },
  };
}
