// The background task against the real server, with nothing mounted, as the system runs it.
import { setTimeout as pause } from 'node:timers/promises';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { HOUR, MINUTE, SECOND } from '@core/calendar-days';
import { useSession } from '@/stores/session';
import { useTrip } from '@/stores/trip';
import { newOwner, signInAs } from '../../../test/owner';
import {
  customerView,
  isTracking,
  locationAt,
  northOf,
  reportPosition,
  runTask,
} from '../../../test/phone-position';
import { goOffline, goOnline } from '../../../test/render-app';
import { deleteAccount, signOutHere } from '../account';
import { api } from '../api';
import { onLive, startLive } from '../live';
import { createTrip } from '../trip/server';
import { startTripSync } from '../trip/sync';
import { resumeTracking, startTracking } from './tracker';

let owner, job, trip, start, pings, stops;

/** Moves the phone's clock on. Its timers do not run, as when the app sleeps between fixes. */
const sleep = (ms) => jest.setSystemTime(Date.now() + ms);

/** Polls in real time: the library's `waitFor` would run the faked timers. */
async function waitFor(check, triesLeft = 1000) {
  try {
    await check();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await pause(20);
    await waitFor(check, triesLeft - 1);
  }
}

const shownPosition = async () => (await customerView(trip.url)).position;

const openSocket = () =>
  new Promise((resolve) => stops.push(onLive('ready', resolve), startLive()));

beforeEach(async () => {
  owner = await newOwner();
  job = await owner.addJob();
  start = northOf(job, 900);
  await signInAs(owner);
  trip = await createTrip(job.id, {});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await startTracking();
  AppState.currentState = 'background';

  pings = [];
  const watching = api.interceptors.response.use((response) => {
    if (response.config.url.endsWith('/pings')) pings.push(JSON.parse(response.config.data));
    return response;
  });
  stops = [() => api.interceptors.response.eject(watching)];
});

afterEach(() => stops.forEach((stop) => stop()));

test('it asks the system for updates that go on while parked and locked', () => {
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'Sharing your position' }),
    }),
  );
});

test('in the background it pings by HTTP, after 10 s or 50 m', async () => {
  await reportPosition(start);
  sleep(2 * SECOND);
  await reportPosition(northOf(start, -20));
  expect(pings).toHaveLength(1);

  sleep(2 * SECOND);
  await reportPosition(northOf(start, -60));
  expect(pings).toHaveLength(2);

  sleep(10 * SECOND);
  await reportPosition(northOf(start, -61));
  expect(pings).toHaveLength(3);
  expect(await shownPosition()).toMatchObject(northOf(start, -61));
});

test('a batch is one ping, with unknown values as null and the time of sending', async () => {
  const takenAt = Date.now();
  sleep(40 * SECOND);
  await runTask(
    locationAt(northOf(start, 500), {}, takenAt - MINUTE),
    locationAt(start, { speed: -1, accuracy: 0 }, takenAt),
  );

  const at = new Date(takenAt).toISOString();
  expect(pings).toEqual([
    { ...start, accuracyM: null, speedMps: null, at, sentAt: expect.any(String) },
  ]);
  expect(Date.parse(pings[0].sentAt) - takenAt).toBeGreaterThanOrEqual(40 * SECOND);
});

test('in front it pings over the socket, and by HTTP when that goes unanswered', async () => {
  AppState.currentState = 'active';
  await openSocket();
  await reportPosition(start);
  expect(await shownPosition()).toMatchObject(start);
  expect(pings).toEqual([]);

  const deadSocket = jest.spyOn(WebSocket.prototype, 'send').mockImplementation(() => {});
  stops.push(() => deadSocket.mockRestore());
  const reported = reportPosition(northOf(start, -80));
  await jest.advanceTimersByTimeAsync(3 * SECOND);
  await reported;
  expect(await shownPosition()).toMatchObject(northOf(start, -80));
  expect(pings).toHaveLength(1);
});

describe('when the system goes quiet', () => {
  async function repeatFix(location) {
    Location.getCurrentPositionAsync.mockResolvedValue(location);
    await runTask(location);
    await jest.advanceTimersByTimeAsync(10 * SECOND);
  }

  test('a parked van keeps pinging', async () => {
    await repeatFix(locationAt(start, { speed: 0 }));
    await waitFor(() => expect(pings).toHaveLength(2));
    expect(Date.parse(pings[1].at) - Date.parse(pings[0].at)).toBeGreaterThanOrEqual(10 * SECOND);
  });

  test('the last fix of a van that drove into a tunnel is left to go stale', async () => {
    await repeatFix(locationAt(start, { speed: 20 }));
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('No fix'));
    await jest.advanceTimersByTimeAsync(30 * SECOND);

    expect(Location.getCurrentPositionAsync.mock.calls.length).toBeGreaterThan(1);
    expect(useTrip.getState().waitingPing).toBeNull();
    expect(pings).toHaveLength(1);
  });
});

test('field case 5: after an outage only the newest ping is sent, and the van arrives', async () => {
  const door = northOf(job, 44);
  stops.push(startTripSync());
  await resumeTracking();
  await reportPosition(northOf(job, 290));
  goOffline();
  for (let count = 1; count <= 36; count += 1) {
    sleep(10 * SECOND);
    await reportPosition(count > 30 ? door : northOf(job, 290 - count * 8));
  }
  expect(JSON.parse(await AsyncStorage.getItem('trip')).state.waitingPing).toMatchObject(door);

  goOnline();
  await waitFor(() => expect(pings).toHaveLength(2));
  expect(await shownPosition()).toMatchObject(door);

  for (let count = 0; count < 3; count += 1) {
    sleep(10 * SECOND);
    await reportPosition(door);
  }
  expect(await customerView(trip.url)).toMatchObject({ status: 'arrived', position: null });
  expect(await isTracking()).toBe(false);
});

test('field case 6: the system holds an alert for a task that goes quiet, until the trip ends', async () => {
  const alertAt = () => notifee.createTriggerNotification.mock.lastCall[1].timestamp;
  sleep(MINUTE);
  await reportPosition(start);
  expect(alertAt()).toBe(Date.now() + 3 * MINUTE);

  sleep(16 * MINUTE);
  await reportPosition(northOf(start, -60));
  expect(alertAt()).toBe(Date.now() + 3 * MINUTE);
  expect(useTrip.getState().pauseMs).toBe(16 * MINUTE);

  notifee.cancelNotification.mockClear();
  await owner.api.post(`/trips/${trip.id}/end`, { reason: 'arrived' });
  await reportPosition(start);
  const [[{ id }]] = notifee.createTriggerNotification.mock.calls;
  expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
});

test('field case 7: an unreadable token keeps the ping and the session', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await reportPosition(start);
  expect(await shownPosition()).toBeNull();
  expect(useTrip.getState().waitingPing).toMatchObject(start);
  expect(useSession.getState().status).toBe('signedIn');

  await reportPosition(northOf(start, -60));
  expect(await shownPosition()).toMatchObject(northOf(start, -60));
  expect(useTrip.getState().waitingPing).toBeNull();
});

test('woken with nothing in memory, the task carries on with the stored trip', async () => {
  await jest.isolateModulesAsync(async () => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('expo-secure-store', () => SecureStore);
    require('./task');
    const [[, task]] = require('expo-task-manager').defineTask.mock.calls.slice(-1);
    await task({ data: { locations: [locationAt(start)] } });
  });
  expect(await shownPosition()).toMatchObject(start);
});

describe('tracking stops', () => {
  const ENDINGS = {
    'when the trip is ended elsewhere': () =>
      owner.api.post(`/trips/${trip.id}/end`, { reason: 'stopped' }),
    'when the job is deleted elsewhere': () => owner.api.delete(`/jobs/${job.id}`),
    'when the session is revoked': () => owner.api.post('/auth/sign-out', { everywhere: true }),
    'at sign-out': () => signOutHere(),
    'when the account is deleted': () => deleteAccount('DELETE'),
    'after 12 hours, even with no signal': () => {
      goOffline();
      sleep(12 * HOUR);
    },
  };

  test.each(Object.keys(ENDINGS))('%s', async (ending) => {
    await reportPosition(start);
    await ENDINGS[ending]();
    await reportPosition(northOf(start, -60));

    await waitFor(async () => expect(await isTracking()).toBe(false));
    const { state } = JSON.parse(await AsyncStorage.getItem('trip'));
    expect(state).toMatchObject({ trip: null, waitingPing: null, ownPosition: null });
  });
});

test('a fix that the phone remembers from before Start is never shown', async () => {
  await runTask(locationAt(northOf(job, 5000), {}, Date.now() - HOUR));
  expect(pings).toEqual([]);
  await reportPosition(start);
  expect(await shownPosition()).toMatchObject(start);
});
