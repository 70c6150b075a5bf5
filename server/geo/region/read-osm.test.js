import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readOsm } from './read-osm.js';
import { scratchFolder, testMap } from './test-map.js';

const scratchDir = await scratchFolder();

async function read(map) {
  const seen = { nodes: [], ways: [], rings: [] };
  await readOsm(await map.write(join(scratchDir, 'map.osm.pbf')), {
    scratchDir,
    onNode: (node) => seen.nodes.push(node),
    onWay: (way) => seen.ways.push(way),
    onRelation: (relation) => seen.rings.push(relation.rings()),
  });
  return seen;
}

test('gives tagged nodes, and ways with their points, across blocks and disk pages', async () => {
  const map = testMap();
  const points = Array.from({ length: 20_000 }, (_, at) => [-at / 1000, at / 500]);
  const ids = points.map((point) => map.node(point));
  const id = map.node([47.1234567, -9.7654321], { name: 'Äule' });
  map.way(ids.toReversed(), { highway: 'primary' });
  map.way([ids[1], 5, ids[300]], { note: 'Node 5 is outside the extract' });

  const { nodes, ways } = await read(map);
  expect(nodes).toEqual([{ id, lat: 47.1234567, lng: -9.7654321, tags: { name: 'Äule' } }]);
  expect(ways[0].points.slice(0, -1)).toEqual(points.slice(1).toReversed());
  expect(ways[1].points).toEqual([points[1], points[300]]);
  expect(await readdir(scratchDir)).toEqual(['map.osm.pbf']);
});

test('joins the ways of a multipolygon into rings, and drops a ring that is cut open', async () => {
  const map = testMap();
  const corners = (size, offset) =>
    [0, 1, 3, 2].map((bits) => map.node([offset + size * (bits >> 1), offset + size * (bits & 1)]));
  const [a, b, c, d] = corners(3, 1);
  const hole = corners(1, 2);
  const member = (role, refs) => ({ type: 'way', role, ref: map.way(refs) });
  const members = [
    member('outer', [a, b, c]),
    member('outer', [a, d, c]),
    member('inner', [...hole, hole[0]]),
    member('outer', corners(1, 10)),
    { type: 'way', role: 'outer', ref: 7 },
  ];
  map.relation(members, { type: 'multipolygon' });

  const [{ outer, inner }] = (await read(map)).rings;
  expect(outer.map((ring) => ring.length)).toEqual([5]);
  expect(inner).toHaveLength(1);
  expect(inner[0]).toContainEqual([3, 3]);
});
