import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { create, extract } from 'tar';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { book, makePhoto } from '../../test/booking.js';
import { ok } from '../../test/client.js';
import { addFullBusiness, allRows, NO_PUSH } from '../../test/full-business.js';
import { startGraphApi } from '../../test/graph-api.js';
import { createInstallation } from '../../test/installation.js';
import { useServer } from '../../test/use-server.js';
import { migrate } from '../db/migrate.js';
import { connectToFile, maintain, using } from '../db/open.js';
import { loadKeys } from '../keys.js';
import { backUp } from './backup.js';
import { restore } from './restore.js';

const graph = await startGraphApi();
const scratch = await mkdtemp(join(tmpdir(), 'tracker-test-'));
afterAll(() => Promise.all([graph.close(), rm(scratch, { recursive: true })]));
const server = useServer({
  onDisk: true,
  env: { WHATSAPP_API_URL: graph.url },
  adapters: { push: NO_PUSH },
});
const newPath = () => join(scratch, randomUUID());
const file = newPath();
let full;
let original;

async function contentsOf(config) {
  const root = join(config.dataDir, 'files');
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const files = {};
  for (const entry of entries.filter((found) => found.isFile())) {
    const path = join(entry.parentPath, entry.name);
    files[relative(root, path)] = await readFile(path, 'base64');
  }
  return { rows: await maintain(config, allRows), files, keys: await loadKeys(config.dataDir) };
}

async function emptyInstallation(options) {
  const installation = await createInstallation(options);
  onTestFinished(installation.remove);
  return installation;
}

/** The backup, after `change(folder)` has altered its parts. */
async function altered(change) {
  const folder = await mkdtemp(join(scratch, 'parts-'));
  await extract({ file, cwd: folder });
  await change(folder);
  const path = newPath();
  await create({ file: path, cwd: folder, gzip: true }, await readdir(folder));
  return path;
}

const withDatabase = (work) =>
  altered((folder) => using(connectToFile(join(folder, 'database.sqlite')), work));

async function written(bytes) {
  const path = newPath();
  await writeFile(path, bytes);
  return path;
}

beforeAll(async () => {
  full = await addFullBusiness(server, graph);
  // More than one batch.
  const counts = Array.from({ length: 600 }, (_, n) => ({
    key: `${n}`,
    count: n,
    expiresAt: 9e12,
  }));
  await server.db.insertInto('rateCounts').values(counts).execute();
  // A restart lets the work that follows a request finish.
  await server.restart();
  original = await contentsOf(server.config);
  await backUp(server.config, file);
});

test('everything comes back, through SQLite and into the first kind of database again', async () => {
  const sqlite = await emptyInstallation({ onSqlite: true });
  const restored = await sqlite.run(['restore', file]);
  expect(restored).toMatchObject({ status: 0, output: expect.stringContaining('Photos: 1.') });
  expect(await contentsOf(sqlite.config)).toEqual(original);

  const second = newPath();
  expect((await sqlite.run(['backup', second])).status).toBe(0);
  const last = await emptyInstallation();
  await restore(last.config, second);
  expect(await contentsOf(last.config)).toEqual(original);

  expect(Object.keys(original.files)).toHaveLength(3);
  // These hold work that is waiting, and none is.
  const empty = Object.keys(original.rows).filter((table) => !original.rows[table].length);
  expect(empty.sort()).toEqual(['foldersToRemove', 'signInCodes', 'unsentAlerts']);
});

test('the file and the restored keys are private, and no scratch file stays', async () => {
  const target = await emptyInstallation({ onSqlite: true });
  await restore(target.config, file);
  for (const path of [file, join(target.dataDir, 'keys.json')])
    expect((await stat(path)).mode & 0o077).toBe(0);
  expect((await readdir(target.dataDir)).sort()).toEqual(['files', 'keys.json', 'tracker.sqlite']);
  const beside = [...(await readdir(server.dataDir)), ...(await readdir(scratch))];
  expect(beside.filter((name) => /staging|partial/.test(name))).toEqual([]);
});

describe('restore refuses, and leaves nothing behind', () => {
  const cut = (length) => async () => written((await readFile(file)).subarray(0, length));
  async function flipped() {
    const bytes = await readFile(file);
    bytes[bytes.length >> 1] ^= 1;
    return written(bytes);
  }
  const manifest = JSON.stringify({ product: 'service-technician-tracker', format: 2 });

  test.each([
    ['no file', newPath, /There is no file/],
    ['a folder', () => scratch, /is not a backup/],
    ['an empty file', () => written(''), /is not a backup/],
    ['another gzip file', () => written(gzipSync('name,phone')), /is not a backup/],
    ['an archive with no keys', () => altered((at) => rm(join(at, 'keys.json'))), /not a backup/],
    ['the first part', cut(2000), /cut short/],
    ['all but the last byte', cut(-1), /cut short/],
    ['one wrong bit', flipped, /damaged/],
    [
      'a newer layout',
      () => altered((at) => writeFile(join(at, 'backup.json'), manifest)),
      /newer release/,
    ],
    [
      'a newer database',
      () => withDatabase((db) => sql`insert into kysely_migration values ('999', '')`.execute(db)),
      /newer release/,
    ],
  ])('%s', async (name, make, message) => {
    const { config, dataDir } = await emptyInstallation({ onSqlite: true });
    await expect(restore(config, await make())).rejects.toThrow(message);
    expect(await readdir(dataDir).catch(() => [])).toEqual([]);
  });

  test('an installation that is in use', async () => {
    await expect(restore(server.config, file)).rejects.toThrow(/already holds accounts/);
    expect(await contentsOf(server.config)).toEqual(original);
  });

  test('a row that the database rejects, after which a good backup still fits', async () => {
    const broken = await withDatabase(async (db) => {
      await sql`pragma foreign_keys = off`.execute(db);
      await db.updateTable('trips').set({ jobId: 'gone' }).execute();
    });
    const { config, dataDir } = await emptyInstallation();
    await mkdir(dataDir);
    const keys = await loadKeys(dataDir);
    await expect(restore(config, broken)).rejects.toThrow(/foreign key/i);
    expect(await loadKeys(dataDir)).toEqual(keys);
    expect(existsSync(join(dataDir, 'files'))).toBe(false);
    await restore(config, file);
    expect(await contentsOf(config)).toEqual(original);
  });
});

test('a backup from before a migration is restored through it', async () => {
  const older = await altered(async (folder) => {
    await rm(join(folder, 'database.sqlite'));
    await using(connectToFile(join(folder, 'database.sqlite')), async (db) => {
      await migrate(db, '002-jobs');
      await db.insertInto('users').values(JSON.parse(original.rows.users[0])).execute();
    });
  });
  const { config } = await emptyInstallation();
  await restore(config, older);
  expect(await maintain(config, allRows)).toMatchObject({ users: original.rows.users, trips: [] });
});

test('backup replaces only a backup, and needs an installation', async () => {
  const precious = await written('Not a backup');
  await expect(backUp(server.config, precious)).rejects.toThrow(/is not a backup/);
  await backUp(server.config, await written(await readFile(file)));
  const { config } = await emptyInstallation();
  await expect(backUp(config, newPath())).rejects.toThrow(/no installation/);
});

test('while photos come and go, each row has its file and each file its row', async () => {
  const photos = [await makePhoto('a.jpg', { width: 20, height: 20 })];
  let isBusy = true;
  async function churn() {
    const kept = [];
    while (isBusy) {
      kept.push(ok(await book(server, full.business, { photos })).id);
      if (kept.length > 2) ok(await full.owner.delete(`/jobs/${kept.shift()}`));
    }
  }
  const churning = Promise.all([churn(), churn()]);
  try {
    for (let round = 0; round < 2; round += 1) {
      const path = newPath();
      expect((await backUp(server.config, path)).missing).toEqual([]);
      const { config } = await emptyInstallation({ onSqlite: true });
      await restore(config, path);
      const { rows, files } = await contentsOf(config);
      const named = rows.jobPhotos.map((row) => JSON.parse(row).storagePath);
      expect(Object.keys(files)).toEqual(expect.arrayContaining(named));
      expect(Object.keys(files)).toHaveLength(2 * named.length + 1);
    }
  } finally {
    isBusy = false;
    await churning;
  }
});

test('a photo that the disk has lost is named, and the rest is saved', async () => {
  const { storagePath } = JSON.parse(original.rows.jobPhotos[0]);
  await server.adapters.files.remove(storagePath);
  expect((await backUp(server.config, newPath())).missing).toEqual([storagePath]);
});
