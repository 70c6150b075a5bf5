import { existsSync } from 'node:fs';
import { mkdir, opendir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { FILES_FOLDER, syncToDisk } from '../adapters/files.js';
import { isKnownVersion, migrate, versionOf } from '../db/migrate.js';
import { connectToFile, maintain, sqlitePath, using } from '../db/open.js';
import { OperatorError } from '../errors.js';
import { KEYS_FILE } from '../keys.js';
import { DATABASE_FILE, newerBackup, unpack } from './archive.js';
import { withStaging } from './staging.js';
import { copyTables, countContents, listTables } from './tables.js';

const notEmpty = (what) =>
  new OperatorError(
    `${what}. Restore needs an empty installation: a new DATA_DIR, and a new database if DATABASE_URL is set.`,
  );

/** One that was started but never signed in to still counts as empty. */
async function checkNoAccounts(db) {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'users')) return;
  const { rows } = await sql`select 1 from "users" limit 1`.execute(db);
  if (rows.length) throw notEmpty('The database already holds accounts');
}

async function checkEmpty(config) {
  const { dataDir, databaseUrl } = config;
  const files = join(dataDir, FILES_FOLDER);
  if (databaseUrl) await maintain(config, checkNoAccounts);
  // Also with DATABASE_URL: that SQLite installation would lose its keys.
  if (existsSync(sqlitePath(dataDir))) await maintain({ dataDir }, checkNoAccounts);
  if (existsSync(files) && (await readdir(files)).length) throw notEmpty(`${files} is not empty`);
}

async function syncTree(folder) {
  for await (const entry of await opendir(folder)) {
    const path = join(folder, entry.name);
    await (entry.isDirectory() ? syncTree(path) : syncToDisk(path));
  }
  await syncToDisk(folder);
}

/** The rows are committed last, and the keys and files are taken back if that fails. */
async function install({ dataDir }, staging, backup, db) {
  const tables = await listTables(backup);
  const moved = [];
  async function move(from, to) {
    await rename(from, to);
    moved.unshift([to, from]);
  }

  try {
    await db.transaction().execute(async (trx) => {
      await checkNoAccounts(trx);
      for (const table of tables.toReversed()) await trx.deleteFrom(table).execute();
      await copyTables(tables, backup, trx);
      for (const name of [KEYS_FILE, FILES_FOLDER]) {
        const path = join(dataDir, name);
        if (existsSync(path)) await move(path, join(staging, `replaced-${name}`));
        await move(join(staging, name), path);
      }
      await syncToDisk(dataDir);
    });
  } catch (error) {
    for (const [from, to] of moved) await rename(from, to);
    throw error;
  }
}

/** Brings the backup at `path` into an empty installation. Gives `{madeAt, contents}`. */
export async function restore(config, path) {
  if (!existsSync(path)) throw new OperatorError(`There is no file ${path}.`);
  await checkEmpty(config);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });

  return withStaging(config.dataDir, async (staging) => {
    const { madeAt } = await unpack(path, staging);
    await syncTree(staging);
    return using(connectToFile(join(staging, DATABASE_FILE)), async (backup) => {
      if (!(await isKnownVersion(await versionOf(backup)))) throw newerBackup(path);
      await migrate(backup);
      await maintain(config, async (db) => {
        await migrate(db);
        await install(config, staging, backup, db);
      });
      return { madeAt, contents: await countContents(backup) };
    });
  });
}
