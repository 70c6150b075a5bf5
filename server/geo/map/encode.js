import { gzipSync } from 'node:zlib';
import { joinLines } from './geometry.js';

/**
 * Packs one tile's pieces {shape, kind, name, points} as gzipped JSON: a list of
 * [kind, name, ...parts], where a part is [x, y, dx, dy, dx, dy...].
 */
export function encodeTile(pieces) {
  const groups = new Map();
  for (const { shape, kind, name, points } of pieces) {
    const key = `${kind} ${name}`;
    if (!groups.has(key)) groups.set(key, { shape, kind, name, parts: [] });
    groups.get(key).parts.push(points);
  }
  const features = [...groups.keys()].sort().map((key) => {
    const { shape, kind, name, parts } = groups.get(key);
    // A street is mapped junction by junction. Joined, it is smaller and has room for its name.
    return [kind, name, ...(shape === 'line' ? joinLines(parts) : parts).map(toSteps)];
  });
  return gzipSync(JSON.stringify(features));
}

function toSteps(points) {
  const steps = [...points[0]];
  for (let i = 1; i < points.length; i++) {
    const [dx, dy] = [points[i][0] - points[i - 1][0], points[i][1] - points[i - 1][1]];
    if (dx !== 0 || dy !== 0) steps.push(dx, dy);
  }
  return steps;
}
