import ReconnectingWebSocket from 'partysocket/ws';
import { clockOffset } from '#core/countdown.js';

// A driving van pings every 10 s. A longer silence may be a dead socket, so the state is fetched.
const SILENCE_MS = 20_000;
const REQUEST_TIMEOUT_MS = 10_000;
// A position and its ETA come as two messages. Shown apart, the minutes could flicker.
const SETTLE_MS = 50;

const CHANGES = {
  position: ({ lat, lng, lastFixAt }) => ({ position: { lat, lng, lastFixAt } }),
  eta: ({ etaSeconds, etaUpdatedAt, isEstimate }) => ({ etaSeconds, etaUpdatedAt, isEstimate }),
  destination: ({ destination }) => ({ destination }),
  reminder: () => ({ reminderSent: true }),
  end: ({ reason }) => ({
    status: reason === 'arrived' ? 'arrived' : 'ended',
    position: null,
    destination: null,
  }),
};

/** Calls one of the trip's routes, and rejects unless it answers in time. */
export function request(url, { method = 'GET', body } = {}) {
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  return fetch(url, {
    method,
    signal: timeout.signal,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
}

/**
 * Keeps a trip's public state current, over the socket and by HTTP whenever the socket may have
 * missed something. `onChange` is called after each change; `onGone`, once the link is dead.
 */
export function followTrip(path, firstState, { onChange, onGone }) {
  let state = firstState;
  let offset = clockOffset(state.serverTime, Date.now());
  let isOffline = false;
  let messages = 0;
  let silence;

  const socket = new ReconnectingWebSocket(
    `${location.origin.replace(/^http/, 'ws')}${path}/ws`,
    [],
    // The random start keeps a restarted server from meeting every viewer at once.
    {
      minReconnectionDelay: 500 + Math.random() * 1000,
      maxReconnectionDelay: 20_000,
      connectionTimeout: 10_000,
    },
  );
  const isLive = () => state.status === 'en_route';

  function accept(changes, serverTime) {
    if (serverTime) offset = clockOffset(serverTime, Date.now());
    if (isLive()) state = { ...state, ...changes };
    if (!isLive()) socket.close();
    setOffline(false);
  }

  function setOffline(value) {
    isOffline = value && isLive();
    clearTimeout(silence);
    if (isLive()) silence = setTimeout(refresh, SILENCE_MS);
    setTimeout(onChange, SETTLE_MS);
  }

  async function refresh() {
    const messagesBefore = messages;
    try {
      const response = await request(`${path}/state`);
      const answer = await response.json();
      if (response.status === 404) return onGone();
      if (!response.ok) return setOffline(true);

      // What the socket said meanwhile is newer, but only the answer knows of a missed reminder.
      const isOvertaken = messages !== messagesBefore && answer.status === 'en_route';
      const reminderSent = state.reminderSent || answer.reminderSent;
      const wasMissed = !isOvertaken && answer.position?.lastFixAt !== state.position?.lastFixAt;
      const { position, etaSeconds, etaUpdatedAt, isEstimate } = isOvertaken ? state : answer;
      accept(
        { ...answer, position, etaSeconds, etaUpdatedAt, isEstimate, reminderSent },
        answer.serverTime,
      );
      if (wasMissed && isLive() && socket.readyState === socket.OPEN) socket.reconnect();
    } catch {
      setOffline(messages === messagesBefore);
    }
  }

  // After a screen lock a socket can look open and carry nothing, so it is never trusted.
  function wake() {
    if (document.hidden) return;
    if (isLive()) socket.reconnect();
    refresh();
  }

  socket.addEventListener('message', ({ data }) => {
    const message = JSON.parse(data);
    messages++;
    if (CHANGES[message.type]) accept(CHANGES[message.type](message), message.serverTime);
    // Only the state tells a trip that ended from a link that died with it.
    if (message.type === 'end') refresh();
  });
  socket.addEventListener('open', refresh);
  socket.addEventListener('close', () => isLive() && refresh());
  document.addEventListener('visibilitychange', wake);
  window.addEventListener('pageshow', ({ persisted }) => persisted && wake());
  window.addEventListener('online', wake);
  window.addEventListener('offline', () => setOffline(true));

  return {
    read: () => ({ state, now: Date.now() + offset, isOffline }),

    /** Rejects when the choice was not stored. */
    async saveReminder(minutes) {
      const response = await request(`${path}/reminder`, { method: 'PUT', body: { minutes } });
      if (!response.ok) throw new Error(`The server answered ${response.status}`);
      const { reminderMinutes, reminderSent } = await response.json();
      accept({ reminderMinutes, reminderSent: state.reminderSent || reminderSent });
    },
  };
}
