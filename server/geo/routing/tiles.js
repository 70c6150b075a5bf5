import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { RegionError } from '../region/region-error.js';
import { engineConfig, tileBuilderPath, tilesDirIn } from './engine.js';

const LOG_TAIL_CHARACTERS = 600;

async function runBuilder(mapPath, tilesDir) {
  const configPath = path.join(tilesDir, 'build.json');
  const config = { ...engineConfig(tilesDir), logging: { type: 'std_err', color: false } };
  await writeFile(configPath, JSON.stringify(config));

  const builder = spawn(tileBuilderPath(), ['-c', configPath, path.resolve(mapPath)], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  builder.stderr.on('data', (chunk) => (log = (log + chunk).slice(-LOG_TAIL_CHARACTERS)));
  const [code, signal] = await once(builder, 'close');
  await rm(configPath);
  if (code === 0) return;
  throw new RegionError(
    `Could not build routes from ${path.basename(mapPath)} (${signal ?? `exit code ${code}`}). ` +
      'The file may be cut short, unsorted or without roads, or memory may have run out.\n' +
      log.trim().split('\n').at(-1),
  );
}

/**
 * Builds Valhalla's tiles from an OpenStreetMap file into the region's folder. A failed build
 * leaves partial tiles, so it happens aside and replaces the old tiles only when it is whole.
 */
export async function buildRoutingTiles(mapPath, dir, { onProgress } = {}) {
  const tilesDir = tilesDirIn(dir);
  const buildDir = `${tilesDir}.building`;
  onProgress?.(0);
  await rm(buildDir, { recursive: true, force: true });
  await mkdir(buildDir, { recursive: true });
  try {
    await runBuilder(mapPath, buildDir);
    const files = await readdir(buildDir, { recursive: true });
    if (!files.some((file) => file.endsWith('.gph'))) {
      throw new RegionError(`${path.basename(mapPath)} has no roads to drive on.`);
    }
    await rm(tilesDir, { recursive: true, force: true });
    await rename(buildDir, tilesDir);
    onProgress?.(1);
  } finally {
    await rm(buildDir, { recursive: true, force: true });
  }
}
