import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import { OperatorError } from '../errors.js';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite/dialect.js';

export const sqlitePath = (dataDir) => join(dataDir, 'tracker.sqlite');

export const connectToFile = (path) => new Kysely({ dialect: sqliteDialect(path) });

const connect = ({ databaseUrl, dataDir }, { isPatient }) =>
  databaseUrl
    ? new Kysely({ dialect: postgresDialect(databaseUrl, { isPatient }) })
    : connectToFile(sqlitePath(dataDir));

/** Runs `work(db)`, then closes the database. */
export const using = (db, work) => work(db).finally(() => db.destroy());

/** Runs `work(db)` on the installation's database as it is, with no migration and no time limit. */
export const maintain = (config, work) =>
  using(connect(config, { isPatient: true }), async (db) => {
    // The address is left out, since it can hold a password.
    const name = config.databaseUrl ? 'The database of DATABASE_URL' : sqlitePath(config.dataDir);
    await sql`select 1`.execute(db).catch((error) => {
      throw new OperatorError(`${name} could not be opened: ${error.message || error.code}.`);
    });
    return work(db);
  });

/** The installation's database, brought up to date. */
export async function openDatabase(config) {
  await maintain(config, migrate);
  return connect(config, { isPatient: false });
}
