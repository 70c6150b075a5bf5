// Keeps the app's trip, and with it the tracking, in step with the server and the outbox.
import { AppState } from 'react-native';
import { MINUTE } from '@core/calendar-days';
import { useConnection } from '@/stores/connection';
import {
  NO_ACCOUNT,
  closeTrip,
  closeTripIfExpired,
  receiveTrip,
  restoreTrip,
  useTrip,
  useTripActivity,
} from '@/stores/trip';
import { i18n } from '../i18n';
import { engine, refreshJobs } from '../jobs/sync';
import { onLive, sendLive } from '../live';
import { applyWrite } from '../outbox/writes';
import { onSignOut } from '../session';
import { toast } from '../toast';
import { sendWaitingPing } from '../tracking/ping-sender';
import { resumeTracking, startTracking } from '../tracking/tracker';
import { fetchActiveTrip, sendWaitingStop } from './server';

/** Longer than the time between pings, so that a working socket leaves nothing to ask. */
const ASK_AFTER_MS = 15_000;

let lastHeardAt = 0;

/** A failure needs no handling: the offline banner shows it, and the next round tries again. */
async function catchUp() {
  await restoreTrip();
  await Promise.allSettled([sendWaitingStop(), sendWaitingPing().then(fetchActiveTrip)]);
  useTripActivity.setState({ isCatchingUp: false });
}

function comeToFront() {
  useTripActivity.setState({ isCatchingUp: true });
  resumeTracking();
  catchUp();
}

function askIfSilent() {
  closeTripIfExpired();
  const { trip, waitingStopId } = useTrip.getState();
  const isSilent = trip && Math.abs(Date.now() - lastHeardAt) > ASK_AFTER_MS;
  if (AppState.currentState === 'active' && (isSilent || waitingStopId)) catchUp();
}

async function hear({ trip }) {
  lastHeardAt = Date.now();
  await restoreTrip();
  receiveTrip(trip);
}

/** Arrived, Cancel trip, a deletion or a move to another day ends the trip before the server knows. */
function closeTripIfJobLeft() {
  const { trip } = useTrip.getState();
  const { waiting, heldIds } = engine.outbox.store.getState();
  const writes = waiting.filter(({ id, jobId }) => jobId === trip?.jobId && !heldIds.includes(id));
  if (!trip || writes.length === 0) return;
  const job = engine.known.store.getState().jobs[trip.jobId] ?? writes[0].job;
  const after = writes.reduce(applyWrite, { [job.id]: { ...job, status: 'en_route' } });
  if (after[job.id]?.status !== 'en_route') closeTrip(trip.id);
}

function react({ trip, attempt, pauseMs }, before) {
  if (pauseMs && !before.pauseMs) {
    toast.info(i18n.t('trip:sharing.resumed', { minutes: Math.round(pauseMs / MINUTE) }));
  }
  if (trip === before.trip) return;
  if (trip?.id !== before.trip?.id) refreshJobs();
  closeTripIfJobLeft();
  // Only the answer to Start was lost: the trip is this phone's after all.
  if (trip && trip.id === attempt?.id) startTracking();
}

/** Runs until the function that it returns is called. */
export function startTripSync() {
  const timer = setInterval(askIfSilent, ASK_AFTER_MS);
  const appState = AppState.addEventListener('change', (now) => now === 'active' && comeToFront());
  const stops = [
    () => clearInterval(timer),
    () => appState.remove(),
    onLive('ready', () => sendLive({ type: 'watch' })),
    onLive('ready', catchUp),
    onLive('trip', hear),
    useConnection.subscribe(({ offline }, before) => before.offline && !offline && catchUp()),
    engine.outbox.store.subscribe(closeTripIfJobLeft),
    useTrip.subscribe(react),
  ];
  comeToFront();
  return () => stops.forEach((stop) => stop());
}

onSignOut(async () => {
  await restoreTrip();
  useTrip.setState(NO_ACCOUNT);
});
