import { SECOND } from '#core/calendar-days.js';

export const CLOSE = {
  done: 1000,
  refused: 1008,
  restart: 1012,
  tryLater: 1013,
  signedOut: 4401,
  noBusiness: 4404,
};

/** Under the 60 s after which proxies drop a quiet connection. */
const HEARTBEAT_SECONDS = 50;
const MESSAGES_A_HEARTBEAT = 1000;
const MAX_UNSENT_BYTES = 64 * 1024;

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** One socket, with the limits that every socket has. */
class Connection {
  #socket;
  #stream;
  #heard = 1;
  #wasAsked = false;

  onMessage = () => {};

  constructor(socket, stream) {
    this.#socket = socket;
    this.#stream = stream;
    socket.on('message', (data) => this.#count() && this.onMessage(parse(data)));
    socket.on('pong', () => this.#count());
    socket.on('ping', () => this.#count());
  }

  get isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #count() {
    this.#heard += 1;
    if (this.#heard > MESSAGES_A_HEARTBEAT) this.drop();
    return this.isOpen;
  }

  /** Sends serialised messages in one write. A reader that has fallen behind is dropped, not queued for. */
  send(...texts) {
    if (!this.isOpen) return;
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) return this.drop();
    this.#stream.cork();
    for (const text of texts) this.#socket.send(text);
    this.#stream.uncork();
  }

  close(code) {
    this.#socket.close(code);
  }

  drop() {
    this.#socket.terminate();
  }

  onClose(listener) {
    this.#socket.on('close', listener);
  }

  /** Asks a silent peer for a sign of life, and drops one that gave none since it was last asked. */
  heartbeat() {
    const isSilent = this.#heard === 0;
    if (isSilent && this.#wasAsked) return this.drop();
    this.#wasAsked = isSilent;
    this.#heard = 0;
    if (isSilent && this.isOpen) this.#socket.ping();
  }
}

/** Gives each socket its heartbeat. They take turns, so that thousands never beat in the same second. */
export function createConnections() {
  const turns = Array.from({ length: HEARTBEAT_SECONDS }, () => new Set());
  let adopted = 0;
  let ticks = 0;

  function tick() {
    ticks += 1;
    for (const connection of turns[ticks % turns.length]) connection.heartbeat();
  }
  const timer = setInterval(tick, SECOND).unref();

  function adopt(socket, stream) {
    const connection = new Connection(socket, stream);
    adopted += 1;
    const turn = turns[adopted % turns.length].add(connection);
    connection.onClose(() => turn.delete(connection));
    return connection;
  }

  /** A peer that never answers the closing handshake must not hold up a shutdown. */
  function dropAllSoon() {
    setTimeout(
      () => turns.forEach((turn) => turn.forEach((connection) => connection.drop())),
      SECOND,
    ).unref();
  }

  return { adopt, dropAllSoon, close: () => clearInterval(timer) };
}

/** Counts connections by some key. `admit` is null past the limit; else it gives the way to leave. */
export function createQuota(limit) {
  const counts = new Map();
  return function admit(key) {
    const count = counts.get(key) ?? 0;
    if (count >= limit) return null;
    counts.set(key, count + 1);
    return function leave() {
      const left = counts.get(key) - 1;
      if (left) counts.set(key, left);
      else counts.delete(key);
    };
  };
}
