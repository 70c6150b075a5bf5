// DATA_DIR/regions holds a folder for each region, and the file `current`, which names the one
// to use. A folder is finished before anything names it, and is never changed afterwards.
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import Database from 'better-sqlite3';

const shelfIn = (dataDir) => join(dataDir, 'regions');
export const regionDir = (dataDir, name) => join(shelfIn(dataDir), name);

export async function readIfPresent(path) {
  try {
    return await readFile(path, 'utf8');
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

export const currentName = (dataDir) => readIfPresent(regionDir(dataDir, 'current'));

export async function makeCurrent(dataDir, dir) {
  await writeFile(join(dir, 'current'), basename(dir), { flush: true });
  await rename(join(dir, 'current'), regionDir(dataDir, 'current'));
}

const openLock = (dir, timeout) => new Database(join(dir, 'in-use'), { timeout });

/**
 * Marks a folder as in use until the returned function is called. The mark is a read lock on an
 * empty SQLite file, which the operating system lifts if the process dies.
 */
export function hold(dir) {
  const lock = openLock(dir, 5000);
  lock.exec('begin; select * from sqlite_schema');
  return () => lock.close();
}

function isHeld(dir) {
  const lock = openLock(dir, 0);
  try {
    lock.exec('begin exclusive');
    return false;
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return true;
    throw error;
  } finally {
    lock.close();
  }
}

/** A new, held folder to build in, as `{dir, release}`. */
export async function newFolder(dataDir) {
  await mkdir(shelfIn(dataDir), { recursive: true, mode: 0o700 });
  const dir = await mkdtemp(regionDir(dataDir, 'region-'));
  return { dir, release: hold(dir) };
}

/** Deletes replaced regions and abandoned builds, except those that a process is using. */
export async function removeUnused(dataDir) {
  for (const entry of await readdir(shelfIn(dataDir), { withFileTypes: true })) {
    const dir = regionDir(dataDir, entry.name);
    if (!entry.isDirectory() || isHeld(dir)) continue;
    if (entry.name !== (await currentName(dataDir)))
      await rm(dir, { recursive: true, force: true });
  }
}
