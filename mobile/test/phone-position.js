// Plays the phone's location service: what the owner has allowed, and where the van is.
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import '@/services/tracking/task';
import { useTrip, useTripActivity } from '@/stores/trip';
import { serverClient } from './owner';

const METRES_A_DEGREE = 111_195;
const [[, task]] = TaskManager.defineTask.mock.calls;

export const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
export const UNASKED = { granted: false, status: 'undetermined', canAskAgain: true };
export const DENIED = { granted: false, status: 'denied', canAskAgain: false };

/** Sets each permission as it stands, and as it will once the system has asked. */
export function setPermissions({
  foreground = GRANTED,
  background = GRANTED,
  answers = { foreground, background },
} = {}) {
  const state = { foreground, background };
  const request = (kind) => async () => (state[kind] = answers[kind]);
  Location.getForegroundPermissionsAsync.mockImplementation(async () => state.foreground);
  Location.getBackgroundPermissionsAsync.mockImplementation(async () => state.background);
  Location.requestForegroundPermissionsAsync.mockImplementation(request('foreground'));
  Location.requestBackgroundPermissionsAsync.mockImplementation(request('background'));
}

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_A_DEGREE, lng });

export const locationAt = ({ lat, lng }, coords, timestamp = Date.now()) => ({
  coords: { latitude: lat, longitude: lng, accuracy: 8, speed: 0, ...coords },
  timestamp,
});

/** Runs the background task as the system does, and waits for it to finish. */
export const runTask = (...locations) => task({ data: { locations }, error: null });

export const reportPosition = (point, coords) => runTask(locationAt(point, coords));

export const isTracking = () => Location.hasStartedLocationUpdatesAsync();

/** What the customer's page is told. */
export async function customerView(url) {
  return (await serverClient().get(`${new URL(url).pathname}/state`)).data;
}

export const activeTripOf = async (owner) => (await owner.api.get('/trips/active')).data.trip;

beforeEach(() => {
  setPermissions();
  jest.spyOn(Location, 'getCurrentPositionAsync').mockRejectedValue(new Error('No fix'));
  for (const store of [useTrip, useTripActivity]) store.setState(store.getInitialState());
});
