import * as fs from 'node:fs/promises';
import * as path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEFAULT_MIGRATION_TABLE, FileMigrationProvider, Migrator } from 'kysely';
import { OperatorError } from '../errors.js';

const migrationFolder = fileURLToPath(new URL('./migrations', import.meta.url));
const provider = new FileMigrationProvider({ fs, path, migrationFolder });

const isMissing = (error) => /previously executed migration .* is missing/.test(error?.message);

/** The database's last migration. */
export async function versionOf(db) {
  const { name } = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select((eb) => eb.fn.max('name').as('name'))
    .executeTakeFirst();
  return name;
}

export const isKnownVersion = async (version) =>
  Object.hasOwn(await provider.getMigrations(), version);

export const newerDatabase = () =>
  new OperatorError(
    'This database was written by a newer release. Install that release, or restore a backup.',
  );

/** Brings the database up to date, or up to `version`, in one transaction. */
export async function migrate(db, version) {
  const migrator = new Migrator({ db, provider });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw isMissing(error) ? newerDatabase() : error;
}
