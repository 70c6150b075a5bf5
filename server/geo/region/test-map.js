import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { encodeOsm } from './write-osm.js';

const FIRST_ID = 2 ** 33; // Real ids exceed 32 bits.

/** A folder for one test file, deleted when its tests end. */
export async function scratchFolder() {
  const dir = await mkdtemp(join(tmpdir(), 'region-test-'));
  afterAll(() => rm(dir, { recursive: true, force: true }));
  return dir;
}

/** Draws a small map. Points are `[lat, lng]`, or the id of a node that is already drawn. */
export function testMap() {
  const [nodes, ways, relations] = [[], [], []];
  const add = (list, element) => {
    list.push({ id: FIRST_ID + list.length, ...element });
    return list.at(-1).id;
  };
  const node = ([lat, lng], tags) => add(nodes, { lat, lng, tags });
  const way = (points, tags) =>
    add(ways, { tags, refs: points.map((point) => (Array.isArray(point) ? node(point) : point)) });
  const addressTags = (parts) =>
    Object.fromEntries(Object.entries(parts).map(([part, value]) => [`addr:${part}`, value]));

  /** A road that runs 0.01° east from `start`, with a house every 0.001° from there. */
  function street(name, [lat, lng], numbers = [], parts = {}, roadTags = {}) {
    const ends = [lng, lng + 0.01].map((end) => [lat, end]);
    way(ends, { highway: 'residential', name, ...roadTags });
    numbers.forEach((housenumber, index) =>
      node([lat, lng + index * 0.001], addressTags({ street: name, housenumber, ...parts })),
    );
  }

  return {
    nodes,
    node,
    way,
    street,
    house: (point, parts) => node(point, addressTags(parts)),
    relation: (members, tags) => add(relations, { members, tags }),
    async write(path) {
      await writeFile(path, encodeOsm({ nodes, ways, relations }));
      return path;
    },
  };
}
