import { join } from 'node:path';
import { afterAll } from 'vitest';
import { scratchFolder, testMap } from '../region/test-map.js';
import { openAddressIndex } from './address-index.js';
import { buildPlaces } from './build/index.js';

/** The real index of an extract's path, or of a small map that a function draws. */
export async function indexOf(source) {
  const dir = await scratchFolder();
  let pbfPath = source;
  if (typeof source === 'function') {
    const map = testMap();
    source(map);
    pbfPath = await map.write(join(dir, 'map.osm.pbf'));
  }
  await buildPlaces(pbfPath, dir);
  const index = openAddressIndex({ dir, id: 'test' });
  afterAll(index.close);

  /** The first suggestion's text, followed by " ~" if it is approximate. */
  function first(typed, options) {
    const [best] = index.suggest(typed, options);
    return best && `${best.text}${best.approximate ? ' ~' : ''}`;
  }
  return { ...index, first };
}

/** Rows of "typed => expected", one a line, for `test.each`. */
export const cases = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split('=>').map((cell) => cell.trim()));
