import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND } from '#core/calendar-days.js';

const CONNECT_TIMEOUT_MS = 5 * SECOND;
const ANSWER_TIMEOUT_MS = 10 * SECOND;
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND;

// Our bigints are epoch milliseconds and counts, which a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

class Client extends pg.Client {
  constructor(options) {
    super({
      application_name: 'service-technician-tracker',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      ...options,
    });
    // A lost connection also fails its query, which reports it. Unheard, the event ends the process.
    this.on('error', () => {});
  }
}

/** Hangs up on a silent database. pg's own `query_timeout` would leave the dead connection in the pool. */
export class ImpatientClient extends Client {
  constructor(options) {
    // Frees the locks of a process that is cut off in the middle of a transaction.
    super({ ...options, idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS });
  }

  query(text, values) {
    const timer = setTimeout(() => this.end(), ANSWER_TIMEOUT_MS);
    return super.query(text, values).finally(() => clearTimeout(timer));
  }
}

/** A patient one lets queries take any time, as migrations and backups may. */
export function postgresDialect(connectionString, { isPatient }) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    Client: isPatient ? Client : ImpatientClient,
  });
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}
