import { resolve } from 'node:path';
import { commandLine } from '../command-line.js';
import { openMap } from './map/tiles.js';
import { openPlaces } from './places/index.js';
import { readManifest, REGION_FORMAT } from './region/build.js';
import { ensureDemoTown } from './region/import.js';
import { RegionError } from './region/region-error.js';
import { currentName, hold, regionDir } from './region/shelf.js';
import { openRouter } from './routing/router.js';

const LOAD_AGAIN = `Load it again with: ${commandLine('region FILE_OR_URL')}`;

async function findRegion(dataDir, options) {
  const current = await currentName(dataDir);
  const dir = resolve(
    current ? regionDir(dataDir, current) : await ensureDemoTown(dataDir, options),
  );
  const manifest = await readManifest(dir);
  if (!manifest) throw new RegionError(`The region in ${dir} is missing. ${LOAD_AGAIN}`);
  const { format, id, name, isDemo, bounds, center } = manifest;
  if (format !== REGION_FORMAT) {
    throw new RegionError(`The region ${name} was loaded by another version. ${LOAD_AGAIN}`);
  }
  return { id, name, isDemo, bounds, center, dir };
}

/** Opens the region loaded in `dataDir`, or else the demo town: its addresses, routes and map. */
export async function openGeo(dataDir, { onProgress } = {}) {
  const region = await findRegion(dataDir, { onProgress });
  const release = hold(region.dir);
  const router = openRouter(region.dir);
  const map = openMap(region.dir);
  const places = openPlaces(region);

  async function close() {
    await places.close();
    map.close();
    release();
  }
  return { region, places, router, map, close };
}
