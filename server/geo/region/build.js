import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildMap } from '../map/build.js';
import { buildPlaces } from '../places/build/index.js';
import { buildRoutingTiles } from '../routing/tiles.js';
import { startStep } from './progress.js';
import { RegionError } from './region-error.js';
import { readIfPresent } from './shelf.js';

/** Raise it whenever a builder's output or the demo town changes: older folders are then not used. */
export const REGION_FORMAT = 2;

const MANIFEST = 'region.json';

/** The same file gives the same id on any machine, so that its placeIds hold on all of them. */
async function idOf(pbfPath) {
  const hash = createHash('sha256').update(String(REGION_FORMAT));
  for await (const chunk of createReadStream(pbfPath)) hash.update(chunk);
  return hash.digest('hex').slice(0, 16);
}

/** Builds the address index, routing tiles and map of an extract in `dir`. */
export async function buildRegion(pbfPath, dir, { name, isDemo, onProgress }) {
  const step = (label) => ({ onProgress: startStep(label, onProgress) });

  // First, because its reader is the one that can say what is wrong with a file.
  const places = await buildPlaces(pbfPath, dir, step('Indexing addresses'));
  if (!places) {
    throw new RegionError(
      'The file has no roads. It may be cut short, or filtered to other things.',
    );
  }
  await buildRoutingTiles(pbfPath, dir, step('Building routes'));
  await buildMap(pbfPath, dir, step('Drawing the map'));

  const manifest = { format: REGION_FORMAT, id: await idOf(pbfPath), name, isDemo, ...places };
  await writeFile(join(dir, MANIFEST), JSON.stringify(manifest), { flush: true });
  return manifest;
}

/** What `buildRegion` returned for this folder, or null if it holds no finished region. */
export const readManifest = async (dir) => JSON.parse(await readIfPresent(join(dir, MANIFEST)));
