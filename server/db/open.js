import { join } from 'node:path';
import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite/dialect.js';

export const sqlitePath = (dataDir) => join(dataDir, 'tracker.sqlite');

export async function openWith(dialect) {
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export const openDatabase = ({ databaseUrl, dataDir }) =>
  openWith(databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqlitePath(dataDir)));
