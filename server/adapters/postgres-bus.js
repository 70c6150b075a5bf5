import { randomUUID } from 'node:crypto';
import { SECOND } from '#core/calendar-days.js';
import { ImpatientClient } from '../db/postgres.js';
import { createLocalBus } from './bus.js';

const CHANNEL = 'tracker';
const GATHER_MS = 10;
const RECONNECT_MS = SECOND;
const CHECK_MS = 10 * SECOND;
/** PostgreSQL takes under 8,000 bytes, of which the envelope needs some. */
const PAYLOAD_BYTES = 7800;
const MAX_WAITING = 20_000;
/** Sent in place of messages that were dropped. */
const LOST = 'null';

/** Groups serialised messages, in order, into lists that each fit one notification. */
function pack(entries) {
  const lists = [];
  let room = 0;
  for (const entry of entries) {
    const size = Buffer.byteLength(entry) + 1;
    if (size > room) {
      lists.push([]);
      room = PAYLOAD_BYTES;
    }
    lists.at(-1).push(size > PAYLOAD_BYTES ? LOST : entry);
    room -= size;
  }
  return lists;
}

/**
 * The bus between processes, on one LISTEN channel. Listeners in this process hear a message at
 * once, and the others a moment later. Nothing is stored: after a gap, `onResume` listeners run in
 * each process that may have missed something, and read the database again.
 */
export async function createPostgresBus(connectionString, log) {
  const local = createLocalBus();
  const sender = randomUUID();
  const resumeListeners = [];
  let client = null;
  let waiting = [];
  let sending = null;
  let sentCount = 0;
  let gatherTimer = null;
  let isClosed = false;

  async function safely(listener) {
    try {
      await listener();
    } catch (err) {
      log.error({ err }, 'A bus listener failed');
    }
  }

  const resume = () => resumeListeners.forEach(safely);

  function hear({ payload }) {
    if (payload.startsWith(`["${sender}"`)) return;
    const [, , entries] = JSON.parse(payload);
    for (const entry of entries) {
      if (entry) safely(() => local.publish(...entry));
      else resume();
    }
  }

  async function send(entries) {
    // Numbered, since PostgreSQL delivers equal payloads of one statement only once.
    const payloads = pack(entries).map((list) => `["${sender}",${++sentCount},[${list}]]`);
    const used = client;
    try {
      await used.query(
        `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) as payload`,
        [payloads],
      );
    } catch {
      if (entries.length) waiting.unshift(LOST);
      await used.end();
    }
  }

  /** With nothing to send, this still proves that the connection is alive. */
  function flush() {
    clearTimeout(gatherTimer);
    gatherTimer = null;
    if (!client || sending) return sending;
    sending = send(waiting.splice(0)).then(() => {
      sending = null;
      if (waiting.length) flushSoon();
    });
    return sending;
  }

  function flushSoon() {
    if (!isClosed) gatherTimer ??= setTimeout(flush, GATHER_MS);
  }

  async function connect() {
    const fresh = new ImpatientClient({ connectionString });
    fresh.on('notification', (notification) => safely(() => hear(notification)));
    try {
      await fresh.connect();
      await fresh.query(`listen ${CHANNEL}`);
    } catch (error) {
      await fresh.end();
      throw error;
    }
    if (isClosed) return fresh.end();
    client = fresh;
    fresh.once('end', () => {
      client = null;
      if (isClosed) return;
      log.warn('The bus lost its connection to PostgreSQL');
      reconnect();
    });
  }

  function reconnect() {
    function resumed() {
      if (isClosed) return;
      log.info('The bus is connected again');
      flush();
      resume();
    }
    setTimeout(() => isClosed || connect().then(resumed, reconnect), RECONNECT_MS).unref();
  }

  await connect();
  const checkTimer = setInterval(flush, CHECK_MS).unref();

  return {
    isShared: true,
    subscribe: local.subscribe,
    onResume: (listener) => void resumeListeners.push(listener),

    publish(channel, message) {
      if (!client || waiting.length >= MAX_WAITING) waiting = [LOST];
      else waiting.push(JSON.stringify([channel, message]));
      flushSoon();
      local.publish(channel, message);
    },

    async close() {
      isClosed = true;
      clearInterval(checkTimer);
      await sending;
      if (waiting.length) await flush();
      await client?.end();
    },
  };
}
