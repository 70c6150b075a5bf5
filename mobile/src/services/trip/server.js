// What the app asks of the server about trips.
import { randomUUID } from 'expo-crypto';
import { useSession } from '@/stores/session';
import { closeTrip, receiveTrip, restoreTrip, useTrip } from '@/stores/trip';
import { api } from '../api';
import { isUnreachable } from '../request-errors';

// The server may wait up to 8 s for WhatsApp. A second try joins the first, and learns its outcome.
const START_TIMEOUT_MS = 6000;
const START_TRIES = 2;

async function putTrip(id, body, triesLeft = START_TRIES) {
  try {
    return (await api.put(`/trips/${id}`, body, { timeout: START_TIMEOUT_MS })).data;
  } catch (error) {
    if (triesLeft > 1 && isUnreachable(error)) return putTrip(id, body, triesLeft - 1);
    throw error;
  }
}

/** The id stays the same until the server is known to have it, so a lost answer makes no second trip. */
function idFor(jobId) {
  const { attempt, trip } = useTrip.getState();
  if (trip?.jobId === jobId) return trip.id;
  if (attempt?.jobId !== jobId) useTrip.setState({ attempt: { id: randomUUID(), jobId } });
  return useTrip.getState().attempt.id;
}

export async function createTrip(jobId, { endOther }) {
  await sendWaitingStop();
  const view = await putTrip(idFor(jobId), { jobId, endOther });
  receiveTrip(view);
  if (!view.endedAt) return view;
  // An earlier try got through unnoticed, and that trip is over.
  useTrip.setState({ attempt: null });
  return createTrip(jobId, { endOther });
}

export async function sendWaitingStop() {
  const id = useTrip.getState().waitingStopId;
  if (!id) return;
  try {
    await api.post(`/trips/${id}/end`, { reason: 'stopped' }, { timeout: START_TIMEOUT_MS });
  } catch (error) {
    if (error.response?.status !== 404) throw error;
  }
  if (useTrip.getState().waitingStopId === id) useTrip.setState({ waitingStopId: null });
}

/** Takes effect on the phone at once. With no signal, the server is told on reconnecting. */
export function stopSharing(id) {
  useTrip.setState({ waitingStopId: id });
  closeTrip(id);
  sendWaitingStop().catch(() => {});
}

export async function fetchActiveTrip() {
  await restoreTrip();
  const knownId = useTrip.getState().trip?.id;
  const session = useSession.getState();
  const { trip } = (await api.get('/trips/active')).data;
  if (useSession.getState() !== session) return;
  // A trip that started or ended meanwhile is newer than this answer.
  if (useTrip.getState().trip?.id !== knownId) return;
  if (trip) receiveTrip(trip);
  else closeTrip(knownId);
}
