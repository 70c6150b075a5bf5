// Runs one SQLite connection, so that a commit's fsync never holds up live trips.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

const database = new Database(workerData.path, { timeout: 10_000 });
database.pragma('journal_mode = WAL');
database.pragma('synchronous = FULL');
database.pragma('foreign_keys = ON');
// Deleted customers must not linger in free pages.
database.pragma('secure_delete = ON');

const statements = new LRUCache({ max: 300, memoMethod: (sql) => database.prepare(sql) });

function execute(sql, parameters) {
  // SQLite rolls back by itself on a full disk, and a second rollback would hide that error.
  if (sql === 'rollback' && !database.inTransaction) return { rows: [] };
  const statement = statements.memo(sql);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort.on('message', (query) => {
  if (!query) {
    database.close();
    return parentPort.close();
  }
  try {
    parentPort.postMessage({ result: execute(query.sql, query.parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ error: { message, code } });
  }
});
