// The phone's position updates. They go on with the screen locked or another app in front.
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '@/styles/theme';
import { i18n } from '../i18n';
import { log } from '../log';

const TASK = 'trip-position';

/** `take` gets batches, oldest first. Android keeps the app awake only until it resolves. */
export function onLocations(take) {
  TaskManager.defineTask(TASK, async ({ data, error }) => {
    if (error) log.warn('No position from the system', error.code);
    else await take(data.locations);
  });
}

/** Rejects on Android unless the app is in front. Calling it again restarts the updates. */
export const startUpdates = () =>
  Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    // Any distance here would silence a parked van: core/ping-rule.js does the thinning.
    distanceInterval: 0,
    timeInterval: 2000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    activityType: Location.ActivityType.AutomotiveNavigation,
    foregroundService: {
      notificationTitle: i18n.t('trip:sharing.title'),
      notificationBody: i18n.t('trip:sharing.body'),
      notificationColor: colors.night,
      killServiceOnDestroy: false,
    },
  });

export async function stopUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}

export const currentLocation = () =>
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
