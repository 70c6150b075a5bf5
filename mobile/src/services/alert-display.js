// The only file that knows Notifee.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from './i18n';

const REQUEST = 'request';
const TRIP = 'trip';

const pressListeners = new Set();
// A press that opens the app comes before anything listens.
let isPressWaiting = false;

// Notifee reads a body as HTML on Android, and a customer's name must stay text.
const asShown = (text) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

function hearPress(notification) {
  if (notification?.data?.kind !== REQUEST) return;
  isPressWaiting = pressListeners.size === 0;
  pressListeners.forEach((listener) => listener());
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) hearPress(detail.notification);
}

// Notifee wants its background handler registered as the bundle loads.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export async function requestAlertPermission() {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** A notification on the Android channel of the same name as its `kind`. */
async function notificationFor({ title, body }, kind, channelName) {
  const channelId = await notifee.createChannel({
    id: kind,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    title,
    body: asShown(body),
    data: { kind },
    android: { channelId, pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

export async function showAlert(message) {
  await notifee.displayNotification(
    await notificationFor(message, REQUEST, i18n.t('jobs:inbox.alert')),
  );
}

/** The system shows it at `at`, even if the app has been ended. A later call replaces it. */
export async function scheduleTripAlert({ at, ...message }) {
  const notification = await notificationFor(message, TRIP, i18n.t('trip:title'));
  await notifee.createTriggerNotification(
    { ...notification, id: TRIP },
    { type: TriggerType.TIMESTAMP, timestamp: at },
  );
}

export const cancelTripAlert = () => notifee.cancelNotification(TRIP);

/** Listens for a press on a request's alert, including the one that opened the app. */
export function onAlertPress(listener) {
  pressListeners.add(listener);
  if (isPressWaiting) listener();
  isPressWaiting = false;
  // iOS sends an event for that press too. Notifee hands it over only once.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      (initial) => hearPress(initial?.notification),
      () => {},
    );
  }
  return () => pressListeners.delete(listener);
}
