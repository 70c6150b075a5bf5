// Points are [x, y] in Web Mercator, with y growing southwards.

const MAX_LATITUDE = 85;

/** Projects onto a world that is one unit wide. */
export function project(lat, lng) {
  const sine = Math.sin((Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180);
  return [lng / 360 + 0.5, 0.5 - Math.atanh(sine) / (2 * Math.PI)];
}

/** [left, top, right, bottom] around the points. */
export function boxAround(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) growBox(box, point);
  return box;
}

export function growBox(box, [x, y]) {
  if (x < box[0]) box[0] = x;
  if (y < box[1]) box[1] = y;
  if (x > box[2]) box[2] = x;
  if (y > box[3]) box[3] = y;
}

export function centreOf(points) {
  const [left, top, right, bottom] = boxAround(points);
  return [(left + right) / 2, (top + bottom) / 2];
}

/** Positive for a ring that runs clockwise on the map. */
export function signedArea(ring) {
  const [originX, originY] = ring[0];
  let sum = 0;
  for (let i = 2; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    sum += (a[0] - originX) * (b[1] - originY) - (b[0] - originX) * (a[1] - originY);
  }
  return sum / 2;
}

/** Outer rings run clockwise and holes the other way, so that one non-zero fill draws them all. */
export function wind(ring, { isHole }) {
  return signedArea(ring) < 0 === isHole ? ring : ring.toReversed();
}

const samePoint = (a, b) => a[0] === b[0] && a[1] === b[1];
export const isClosed = (line) => line.length > 3 && samePoint(line[0], line.at(-1));

/** Joins lines that meet end to end. Unless `keepDirection`, a line may be turned round to fit. */
export function joinLines(lines, { keepDirection = false } = {}) {
  const unused = new Set(lines);
  const byEnd = new Map();
  for (const line of lines) {
    for (const key of [String(line[0]), String(line.at(-1))]) {
      if (byEnd.has(key)) byEnd.get(key).push(line);
      else byEnd.set(key, [line]);
    }
  }

  function extend(chain, backwards) {
    while (!isClosed(chain)) {
      const tip = chain.at(-1);
      const fits = (line) => !keepDirection || samePoint(backwards ? line.at(-1) : line[0], tip);
      const next = byEnd.get(String(tip)).find((line) => unused.has(line) && fits(line));
      if (!next) break;
      unused.delete(next);
      const onward = samePoint(next[0], tip) ? next : next.toReversed();
      for (let i = 1; i < onward.length; i++) chain.push(onward[i]);
    }
    return chain;
  }

  const chains = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line], false).reverse(), true).reverse());
  }
  return chains;
}
