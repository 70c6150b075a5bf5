import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { isClosed, joinLines } from '../map/geometry.js';
import { readBlocks } from './pbf-blocks.js';
import { createPointFile } from './point-file.js';
import { RegionError } from './region-error.js';

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

function checkOrder(previous, element) {
  const step = TYPE_ORDER[element.type] - TYPE_ORDER[previous.type] || element.id - previous.id;
  if (step > 0) return;
  throw new RegionError(
    `The file is not sorted: ${element.type} ${element.id} follows ${previous.type} ${previous.id}. ` +
      'Sort it with: osmium sort FILE -o sorted.osm.pbf',
  );
}

/**
 * Streams a sorted .osm.pbf in bounded memory, calling back for each element that has tags.
 * Points are `[lat, lng]`; those that lie outside the extract are left out. Locations wait
 * in a temporary folder inside `scratchDir`. A faulty file rejects with a RegionError.
 *
 * - onNode({id, tags, lat, lng})
 * - onWay({id, tags, refs, points}), for ways with at least one point
 * - onRelation({id, tags, members: [{type, ref, role}], rings}); `rings()` assembles a
 *   multipolygon or boundary on demand, as `{outer: [ring], inner: [ring]}`
 * - onProgress(fraction)
 */
export async function readOsm(pbfPath, { scratchDir, onNode, onWay, onRelation, onProgress }) {
  const scratch = await mkdtemp(join(scratchDir, 'points-'));
  const nodes = createPointFile(join(scratch, 'nodes'));
  const ways = createPointFile(join(scratch, 'ways'));

  function ringsOf(members) {
    const lines = members.map(({ ref }) => ways.collect(ref)).filter((line) => line.length > 1);
    return joinLines(lines).filter(isClosed);
  }

  const visit = {
    node({ id, tags, lat, lon }) {
      nodes.add(id, lat, lon);
      if (tags) onNode?.({ id, tags, lat, lng: lon });
    },
    way({ id, tags, refs }) {
      const points = [];
      for (const ref of refs) nodes.collect(ref, points);
      for (const [lat, lng] of points) ways.add(id, lat, lng);
      if (tags && points.length > 0) onWay?.({ id, tags, refs, points });
    },
    relation({ id, tags, members }) {
      const edges = members.filter(({ type }) => type === 'way');
      const rings = () => ({
        outer: ringsOf(edges.filter(({ role }) => role === 'outer' || role === '')),
        inner: ringsOf(edges.filter(({ role }) => role === 'inner')),
      });
      if (tags) onRelation?.({ id, tags, members, rings });
    },
  };

  try {
    let previous = { type: 'node', id: -Infinity };
    for await (const { elements, fraction } of readBlocks(pbfPath)) {
      for (const element of elements) {
        checkOrder(previous, element);
        visit[element.type](element);
        previous = element;
      }
      onProgress?.(fraction);
    }
  } finally {
    nodes.close();
    ways.close();
    await rm(scratch, { recursive: true });
  }
}
