import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { isKnownVersion, migrate, newerDatabase, versionOf } from '../db/migrate.js';
import { connectToFile, maintain, sqlitePath, using } from '../db/open.js';
import { OperatorError } from '../errors.js';
import { KEYS_FILE } from '../keys.js';
import { checkDestination, DATABASE_FILE, pack } from './archive.js';
import { holdFiles } from './hold-files.js';
import { withStaging } from './staging.js';
import { copyTables, countContents, listTables } from './tables.js';

/** Writes the database, as of one instant and at its own version, to a new SQLite file. */
async function snapshot(config, db, path) {
  if (!config.databaseUrl) return sql`vacuum into ${path}`.execute(db);
  await using(connectToFile(path), (copy) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (source) => {
        await migrate(copy, await versionOf(source));
        const tables = await listTables(copy);
        await copy.transaction().execute((target) => copyTables(tables, source, target));
      }),
  );
}

async function checkInstallation(db) {
  const version = await versionOf(db).catch(() => null);
  if (!version) throw new OperatorError('This database is empty. Check DATABASE_URL and DATA_DIR.');
  if (!(await isKnownVersion(version))) throw newerDatabase();
}

/** Writes the installation to `path`, while it runs. Gives `{contents, missing}`. */
export async function backUp(config, path) {
  const { dataDir } = config;
  const keysPath = join(dataDir, KEYS_FILE);
  if (!existsSync(keysPath) || !(config.databaseUrl || existsSync(sqlitePath(dataDir))))
    throw new OperatorError(
      `There is no installation in ${dataDir}. Check DATA_DIR and DATABASE_URL.`,
    );
  await checkDestination(path);

  return withStaging(dataDir, async (staging) => {
    const report = await maintain(config, async (live) => {
      await checkInstallation(live);
      await snapshot(config, live, join(staging, DATABASE_FILE));
      return using(connectToFile(join(staging, DATABASE_FILE)), async (copy) => ({
        missing: await holdFiles({ live, copy, dataDir, staging }),
        contents: await countContents(copy),
      }));
    });
    await copyFile(keysPath, join(staging, KEYS_FILE));
    await pack(staging, path);
    return report;
  });
}
