// Turns the phone's positions into pings for as long as the store says `isSharing`.
import { PING_EVERY_MS, confirmedFix, isPingDue, isRemembered } from '@core/ping-rule';
import { useSession } from '@/stores/session';
import { NO_TRIP, closeTripIfExpired, restoreTrip, useTrip } from '@/stores/trip';
import { log } from '../log';
import { readAccess } from './access';
import { cancelPauseAlert, putOffPauseAlert } from './pause-alert';
import { sendPing } from './ping-sender';
import { currentLocation, startUpdates, stopUpdates } from './updates';

let newestFix = null;
let lastPing = null;
let silenceTimer;
let isRunning = false;
let switching = Promise.resolve();

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // Unknown is negative on iOS, and an accuracy of 0 on Android.
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  speedMps: coords.speed >= 0 ? coords.speed : null,
  at: Math.round(timestamp),
});

function isStillSharing() {
  closeTripIfExpired();
  return useTrip.getState().isSharing;
}

function awaitSilence() {
  clearTimeout(silenceTimer);
  silenceTimer = setTimeout(breakSilence, PING_EVERY_MS);
}

function ping(fix) {
  lastPing = fix;
  awaitSilence();
  return sendPing(fix);
}

/** iPhones and browsers may report nothing for a van that stands still. */
async function breakSilence() {
  if (!isStillSharing()) return;
  if (newestFix?.at > lastPing?.at) return ping(newestFix);

  awaitSilence();
  const before = lastPing;
  const location = await currentLocation().catch(() => null);
  if (!location || lastPing !== before || !isStillSharing()) return;
  const answer = toFix(location);
  const fix = confirmedFix(newestFix, answer, Date.now());
  newestFix = answer;
  if (fix) await ping(fix);
}

/** Starts and stops take turns, so that a slow start cannot outlive its trip. */
function inTurn(step) {
  switching = switching.then(step);
  return switching;
}

function stopTracking() {
  clearTimeout(silenceTimer);
  newestFix = null;
  lastPing = null;
  return inTurn(async () => {
    isRunning = false;
    await stopUpdates().catch((error) => log.error('Tracking did not stop', error.message));
    await cancelPauseAlert();
  });
}

async function switchOn() {
  const { isAllowed, limits } = await readAccess();
  useTrip.setState({ limits });
  if (!isAllowed) throw new Error('Location is not allowed');
  await startUpdates();
}

/** Makes this phone the one that shares the active trip. Resolves to whether positions will flow. */
export function startTracking({ restart = false } = {}) {
  const { trip, lastSharedAt } = useTrip.getState();
  if (trip) {
    useTrip.setState({ isSharing: true, lastSharedAt: lastSharedAt ?? Date.now(), attempt: null });
  }
  return inTurn(async () => {
    if (!isStillSharing()) return false;
    if (isRunning && !restart) return true;
    try {
      await switchOn();
      isRunning = true;
    } catch (error) {
      log.warn('Tracking did not start', error.message);
      isRunning = false;
    }
    if (!isStillSharing()) return false;
    useTrip.setState({ hasFailedToShare: !isRunning });
    if (isRunning) {
      awaitSilence();
      putOffPauseAlert();
    }
    return isRunning;
  });
}

/** For when the app comes to the front: the system may have stopped the updates, or kept them on. */
export async function resumeTracking() {
  await restoreTrip();
  await (isStillSharing() ? startTracking({ restart: true }) : stopTracking());
}

export async function takeLocations(locations) {
  await restoreTrip();
  if (!isStillSharing()) return stopTracking();
  const { ownPosition, lastSharedAt } = useTrip.getState();
  const isFirst = !newestFix && !ownPosition;
  newestFix = toFix(locations.at(-1));
  const isFromBefore = isFirst && isRemembered(newestFix, lastSharedAt);
  if (!isFromBefore && isPingDue(lastPing, newestFix)) await ping(newestFix);
  await switching;
}

// However a trip ends, it ends in the store.
useTrip.subscribe(({ isSharing }, before) => {
  if (before.isSharing && !isSharing) stopTracking();
});

useSession.subscribe(async ({ status }) => {
  if (status !== 'signedOut') return;
  await restoreTrip();
  useTrip.setState(NO_TRIP);
});
