import { sql } from 'kysely';
import { isSqlite } from '../db/is-sqlite.js';

/** Few enough that the widest table stays under both databases' limits on parameters. */
const ROWS_A_BATCH = 250;

/** The product's tables, parents first, as the schema of a SQLite database has them. */
export async function listTables(sqlite) {
  const ordered = new Set();
  async function add(table) {
    const { rows } = await sql`select "table" from pragma_foreign_key_list(${table})`.execute(
      sqlite,
    );
    for (const { table: parent } of rows) if (parent !== table) await add(parent);
    ordered.add(table);
  }
  for (const { name } of await sqlite.introspection.getTables()) await add(name);
  return [...ordered];
}

async function* sqliteBatches(db, table) {
  for (let after = 0; ;) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .select('rowid as rowId')
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(ROWS_A_BATCH)
      .execute();
    if (!rows.length) return;
    after = rows.at(-1).rowId;
    yield rows.map(({ rowId, ...row }) => row);
  }
}

async function* postgresBatches(trx, table) {
  await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_A_BATCH)} from batches`.execute(trx);
    if (!rows.length) break;
    yield rows;
  }
  await sql`close batches`.execute(trx);
}

/** A table's rows, a batch at a time. PostgreSQL must be in a transaction. */
export const batchesOf = (db, table) =>
  isSqlite(db) ? sqliteBatches(db, table) : postgresBatches(db, table);

export async function copyTables(tables, source, target) {
  for (const table of tables) {
    for await (const rows of batchesOf(source, table))
      await target.insertInto(table).values(rows).execute();
  }
}

/** How many businesses, jobs and photos there are, as a line for the operator. */
export async function countContents(db) {
  async function count(table) {
    const { rows } = await sql`select count(*) as count from ${sql.table(table)}`.execute(db);
    return rows[0].count.toLocaleString('en');
  }
  return `Businesses: ${await count('businesses')}. Jobs: ${await count('jobs')}. Photos: ${await count('jobPhotos')}.`;
}
