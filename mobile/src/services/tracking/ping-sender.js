import { AppState } from 'react-native';
import { STALE_AFTER_MS } from '@core/countdown';
import { closeTrip, useTrip } from '@/stores/trip';
import { api } from '../api';
import { onLive, sendLive } from '../live';
import { putOffPauseAlert } from './pause-alert';

const ACK_WITHIN_MS = 3000;
// Shorter than the time between pings, so that a dead connection holds up no newer one.
const HTTP_TIMEOUT_MS = 8000;

let lastAck = 0;
let sending = null;

/** `sentAt` lets the server tell an old fix from a wrong clock. */
const stamped = ({ at, ...fix }) => ({
  ...fix,
  at: new Date(at).toISOString(),
  sentAt: new Date().toISOString(),
});

/** Resolves to the server's answer, or to null: a socket can look open and carry nothing. */
function sendBySocket(tripId, ping) {
  const ack = (lastAck += 1);
  return new Promise((resolve) => {
    const timer = setTimeout(finish, ACK_WITHIN_MS, null);
    const stopListening = onLive('ack', (answer) => answer.ack === ack && finish(answer));
    function finish(answer) {
      clearTimeout(timer);
      stopListening();
      resolve(answer);
    }
    if (!sendLive({ type: 'ping', tripId, ack, ...stamped(ping) })) finish(null);
  });
}

async function sendByHttp(tripId, ping) {
  const options = { timeout: HTTP_TIMEOUT_MS };
  try {
    return (await api.post(`/trips/${tripId}/pings`, stamped(ping), options)).data;
  } catch (error) {
    return error.response?.status === 404 ? { ended: true } : null;
  }
}

const isSharing = (tripId) => {
  const state = useTrip.getState();
  return state.isSharing && state.trip.id === tripId;
};

function noteDelivered(ping) {
  const now = Date.now();
  useTrip.setState(({ waitingPing: newest, lastSharedAt, pauseMs }) => ({
    waitingPing: newest === ping ? null : newest,
    lastSharedAt: now,
    pauseMs: now - lastSharedAt > STALE_AFTER_MS ? now - lastSharedAt : pauseMs,
  }));
  return putOffPauseAlert();
}

async function deliver(tripId, ping) {
  let answer = AppState.currentState === 'active' ? await sendBySocket(tripId, ping) : null;
  if (!answer && isSharing(tripId)) answer = await sendByHttp(tripId, ping);
  if (answer?.ended) closeTrip(tripId);
  else if (answer && isSharing(tripId)) await noteDelivered(ping);
}

const waitingPing = () => useTrip.getState().waitingPing;

/** Tries the waiting ping, and any newer one that takes its place meanwhile. It never rejects. */
async function deliverNewest() {
  let tried;
  do {
    tried = waitingPing();
    await deliver(useTrip.getState().trip.id, tried);
  } while (waitingPing() && waitingPing() !== tried);
  sending = null;
}

export async function sendWaitingPing() {
  if (waitingPing()) sending ??= deliverNewest();
  await sending;
}

/** Only the newest ping is kept: after an outage the customer needs the van, not its past. */
export function sendPing(fix) {
  useTrip.setState({ waitingPing: fix, ownPosition: { lat: fix.lat, lng: fix.lng } });
  return sendWaitingPing();
}
