import { SqliteAdapter, sql } from 'kysely';

/** SQLite's write-ahead log keeps old copies of deleted rows until it is emptied. */
export async function scrubDeleted(db) {
  if (db.getExecutor().adapter instanceof SqliteAdapter)
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
