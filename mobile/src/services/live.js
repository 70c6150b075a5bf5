// The owner's socket. Besides the server's messages, listeners hear 'closed' when it drops.
import { backoffMs } from '@/utils/backoff';
import { socketUrl } from './api';
import { expireSession } from './session';
import { readToken } from './token-store';

const BEAT_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const TOKEN_REFUSED = 4401;

const listeners = new Set();
let socket = null;
let isWanted = false;
let isReady = false;
let failures = 0;
let timer;

/** Returns the function that stops listening. */
export function onLive(type, listen) {
  const listener = { type, listen };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** False when there is no socket to send it on. */
export function sendLive(message) {
  if (!isReady || socket.readyState !== WebSocket.OPEN) return false;
  socket.send(JSON.stringify(message));
  return true;
}

function emit(message) {
  for (const { type, listen } of [...listeners]) if (type === message.type) listen(message);
}

function after(ms, task) {
  clearTimeout(timer);
  timer = setTimeout(task, ms);
}

function hangUp() {
  clearTimeout(timer);
  if (socket) {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  const wasReady = isReady;
  socket = null;
  isReady = false;
  if (wasReady) emit({ type: 'closed' });
}

function retry() {
  hangUp();
  failures += 1;
  after(backoffMs(failures), connect);
}

// In a dead spot a socket can stay open and carry nothing, so silence is put to the test.
function beat() {
  sendLive({ type: 'beat' });
  after(ANSWER_WITHIN_MS, retry);
}

function receive({ data }) {
  const message = JSON.parse(data);
  if (message.type === 'ready') {
    isReady = true;
    failures = 0;
  }
  after(BEAT_EVERY_MS, beat);
  emit(message);
}

async function connect() {
  const token = await readToken().catch(() => null);
  if (!isWanted || socket) return;
  if (!token) return retry();
  socket = new WebSocket(socketUrl('/ws'));
  socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
  socket.onmessage = receive;
  socket.onerror = () => {}; // A close follows every error.
  socket.onclose = ({ code }) => {
    retry();
    if (code === TOKEN_REFUSED) expireSession();
  };
  after(ANSWER_WITHIN_MS, retry);
}

/** Tests the socket, or skips the wait for a new one: the network or the app has just come back. */
export function wakeLive() {
  if (isReady) beat();
  else connect();
}

/** Keeps a socket open until the function that it returns is called. */
export function startLive() {
  isWanted = true;
  failures = 0;
  connect();
  return () => {
    isWanted = false;
    hangUp();
  };
}
