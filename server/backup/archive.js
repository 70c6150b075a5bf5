// A backup is a gzipped tar of a manifest, the keys, the database as a SQLite file, and the files.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { create, extract } from 'tar';
import { FILES_FOLDER, syncToDisk } from '../adapters/files.js';
import { OperatorError } from '../errors.js';
import { KEYS_FILE } from '../keys.js';
import { removingAfter } from './staging.js';

const PRODUCT = 'service-technician-tracker';
/** The layout of the archive. The database inside has its own version, in its migrations. */
const FORMAT = 1;
const MANIFEST_FILE = 'backup.json';
export const DATABASE_FILE = 'database.sqlite';
const PARTS = [MANIFEST_FILE, KEYS_FILE, DATABASE_FILE, FILES_FOLDER];

const isGzip = async (path) =>
  (await buffer(createReadStream(path, { end: 1 }))).toString('hex') === '1f8b';

export const newerBackup = (path) =>
  new OperatorError(`${path} was written by a newer release. Install that release to restore it.`);

export async function checkDestination(path) {
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`);
  if (!existsSync(path)) return;
  const existing = await stat(path);
  if (!existing.isFile() || (existing.size > 0 && !(await isGzip(path))))
    throw new OperatorError(`${path} exists and is not a backup. Give another file name.`);
}

/** Packs a staging folder. An earlier backup at `path` stays until the new one is whole and on disk. */
export async function pack(folder, path) {
  const manifest = { product: PRODUCT, format: FORMAT, madeAt: new Date().toISOString() };
  await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest));
  const draft = `${path}.${process.pid}.partial`;
  await removingAfter(draft, async () => {
    await pipeline(
      create({ cwd: folder, portable: true, strict: true, maxReadSize: 1024 * 1024 }, PARTS),
      // Photos are most of it, and do not shrink. The checksum is what matters.
      createGzip({ level: 1 }),
      createWriteStream(draft, { mode: 0o600, flags: 'wx', flush: true }),
    );
    await rename(draft, path);
  });
  await syncToDisk(dirname(path));
}

/** Reads to the end, where gzip keeps its checksum. */
async function checkWhole(path) {
  try {
    await pipeline(createReadStream(path), createGunzip(), async (chunks) => {
      for await (const chunk of chunks) void chunk;
    });
  } catch (error) {
    if (!error.code?.startsWith('Z_')) throw error;
    throw new OperatorError(
      `${path} is cut short or damaged. Copy it again, or use another backup.`,
    );
  }
}

const readManifest = (folder) =>
  readFile(join(folder, MANIFEST_FILE))
    .then(JSON.parse)
    .catch(() => null);

/** Unpacks a backup into a staging folder, and gives its manifest. */
export async function unpack(path, folder) {
  const notABackup = new OperatorError(`${path} is not a backup of Service Technician Tracker.`);
  if (!(await stat(path)).isFile() || !(await isGzip(path))) throw notABackup;
  await checkWhole(path);
  try {
    extract({
      file: path,
      cwd: folder,
      sync: true,
      strict: true,
      preserveOwner: false,
      maxReadSize: 1024 * 1024,
      filter: (name, { type }) =>
        PARTS.includes(name.split('/')[0]) && (type === 'File' || type === 'Directory'),
    });
  } catch (error) {
    throw error.syscall ? error : notABackup;
  }
  const manifest = await readManifest(folder);
  if (manifest?.product !== PRODUCT) throw notABackup;
  if (manifest.format > FORMAT) throw newerBackup(path);
  if (!PARTS.every((part) => existsSync(join(folder, part)))) throw notABackup;
  return manifest;
}
