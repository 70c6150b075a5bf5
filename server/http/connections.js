import { STATUS_CODES } from 'node:http';
import { SECOND } from '#core/calendar-days.js';
import { translator } from '../i18n.js';

/** Well past five photos, so that a sender of too much can still read the refusal. */
const MAX_REQUEST_BYTES = 128 * 1024 * 1024;
const CHECK_MS = 100;
const SHUTDOWN_MS = 5 * SECOND;

const CLIENT_ERRORS = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'unavailable'],
  HPE_HEADER_OVERFLOW: [431, 'too_large'],
};

/** Answers what Node could not read as a request, in the shape of every other error. */
export function refuseUnreadable(error, socket) {
  const [status, code] = CLIENT_ERRORS[error.code] ?? [400, 'invalid'];
  const body = JSON.stringify({
    error: { code, message: translator('en')(`errors:code.${code}`) },
  });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

/** A refused body is read and discarded, so one without end must be cut off. */
function cutOffIfEndless(request) {
  const { headers, socket } = request;
  if (!headers['transfer-encoding'] && !(headers['content-length'] > MAX_REQUEST_BYTES)) return;
  const limit = socket.bytesRead + MAX_REQUEST_BYTES;
  const timer = setInterval(() => {
    if (request.complete || socket.destroyed) clearInterval(timer);
    else if (socket.bytesRead > limit) socket.destroy();
  }, CHECK_MS).unref();
}

/** Limits connections, and makes shutdown wait only for requests under way, and not for long. */
export function watchConnections(app, { config, log }) {
  const { server } = app;
  const open = new Set();
  let warnedAt = -Infinity;

  function forget() {
    open.delete(this);
  }

  server.maxConnections = config.maxConnections;
  server.on('connection', (socket) => open.add(socket.on('close', forget)));
  server.on('request', cutOffIfEndless);
  server.on('drop', () => {
    if (performance.now() - warnedAt < 60 * SECOND) return;
    warnedAt = performance.now();
    log.warn('Refusing connections: MAX_CONNECTIONS is reached');
  });

  app.addHook('preClose', async () => {
    const giveUpAt = performance.now() + SHUTDOWN_MS;
    const timer = setInterval(() => {
      server.closeIdleConnections();
      // Browsers connect ahead of need, and Node does not count such a connection as idle.
      for (const socket of open) {
        if (socket.bytesRead === 0 || performance.now() > giveUpAt) socket.destroy();
      }
      if (!open.size) clearInterval(timer);
    }, CHECK_MS).unref();
  });
}
