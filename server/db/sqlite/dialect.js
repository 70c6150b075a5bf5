import { SelectQueryNode, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import pLimit from 'p-limit';
import { openThread } from './thread.js';

export const IN_MEMORY = ':memory:';

/** One thread writes, a transaction at a time; another serves reads, which so never wait for a commit. */
function createDriver(path) {
  const inTurn = pLimit(1);
  let writer;
  let reader;

  const takeWriter = () =>
    new Promise((taken) => inTurn(() => new Promise((release) => taken(release))));

  function giveBackWriter(connection) {
    connection.release?.();
    connection.release = null;
  }

  return {
    async init() {
      writer = openThread(path);
      await writer.run({ sql: 'select 1' });
      // A second connection would not see an in-memory database.
      reader = path === IN_MEMORY ? null : openThread(path);
    },
    acquireConnection: async () => ({
      release: null,
      executeQuery(compiled) {
        if (this.release) return writer.run(compiled);
        if (reader && SelectQueryNode.is(compiled.query)) return reader.run(compiled);
        return inTurn(() => writer.run(compiled));
      },
    }),
    async beginTransaction(connection) {
      connection.release = await takeWriter();
      await writer.run({ sql: 'begin immediate' });
    },
    async commitTransaction(connection) {
      await writer.run({ sql: 'commit' });
      giveBackWriter(connection);
    },
    async rollbackTransaction(connection) {
      await writer.run({ sql: 'rollback' });
      giveBackWriter(connection);
    },
    releaseConnection: async (connection) => giveBackWriter(connection),
    async destroy() {
      await reader?.close();
      await inTurn(() => writer.close());
    },
  };
}

class TransactionalAdapter extends SqliteAdapter {
  // SQLite can migrate inside a transaction, though Kysely assumes not.
  get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (path) => ({
  createDriver: () => createDriver(path),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
