import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Our bigints are epoch milliseconds and counts, which a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection also fails its query, which reports it. Unheard, the event ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
