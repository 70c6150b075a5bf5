import { sql } from 'kysely';
import { isSqlite } from './is-sqlite.js';

/** SQLite's write-ahead log keeps old copies of deleted rows until it is emptied. */
export async function scrubDeleted(db) {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
