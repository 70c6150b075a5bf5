import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDemoTown } from '../demo-town/index.js';
import { TOWN_NAME } from '../demo-town/plan.js';
import { buildRegion, readManifest, REGION_FORMAT } from './build.js';
import { makeCurrent, newFolder, regionDir, removeUnused } from './shelf.js';
import { fetchSource, nameOf } from './source.js';

const discard = (path) => rm(path, { recursive: true, force: true });

/**
 * Loads an .osm.pbf file or URL as the region for the next start. Until the last step nothing
 * points at the new folder, so a failure changes nothing, and a running server keeps its own.
 */
export async function importRegion(source, dataDir, { onProgress } = {}) {
  const name = nameOf(source);
  const { dir, release } = await newFolder(dataDir);
  let manifest;
  try {
    const pbfPath = await fetchSource(source, dir, { onProgress });
    manifest = await buildRegion(pbfPath, dir, { name, isDemo: false, onProgress });
    if (pbfPath !== source) await discard(pbfPath);
    await makeCurrent(dataDir, dir);
  } catch (error) {
    await discard(dir);
    throw error;
  } finally {
    release();
  }
  await removeUnused(dataDir);
  return manifest;
}

/** The demo town's folder, built if it is missing. Of processes that race, the first one's stays. */
export async function ensureDemoTown(dataDir, { onProgress }) {
  const home = regionDir(dataDir, `demo-${REGION_FORMAT}`);
  if (await readManifest(home)) return home;

  onProgress?.('No region is loaded, so building a made-up demo town.');
  const { dir, release } = await newFolder(dataDir);
  try {
    const pbfPath = join(dir, 'demo-town.osm.pbf');
    await writeDemoTown(pbfPath);
    await buildRegion(pbfPath, dir, { name: TOWN_NAME, isDemo: true, onProgress });
    await rename(dir, home).catch(async (error) => {
      if (!(await readManifest(home))) throw error;
    });
  } finally {
    release();
    await discard(dir);
  }
  return home;
}
