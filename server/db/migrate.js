import * as fs from 'node:fs/promises';
import * as path from 'node:path';
import { fileURLToPath } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely';
import { OperatorError } from '../errors.js';

const migrationFolder = fileURLToPath(new URL('./migrations', import.meta.url));

/** Brings the database up to date, in one transaction. */
export async function migrate(db) {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new OperatorError(
      'This database was written by a newer release. Install that release, or restore a backup.',
    );
  }
  if (error) throw error;
}
