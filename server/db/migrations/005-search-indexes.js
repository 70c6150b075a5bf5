import { isSqlite } from '../is-sqlite.js';

export async function up(db) {
  // With the text in the index, a search reads only the rows that match. PostgreSQL's entries are too short for it.
  const text = isSqlite(db) ? ['searchText'] : [];
  const addIndex = (name, table, columns) =>
    db.schema
      .createIndex(name)
      .on(table)
      .columns(['businessId', ...columns])
      .execute();

  await db.schema.dropIndex('jobsByAge').execute();
  await addIndex('jobsByAge', 'jobs', ['createdAt', ...text]);
  await addIndex('customersByName', 'customers', ['name', ...text]);
}
