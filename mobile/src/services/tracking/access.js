import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/**
 * - `isAllowed`: tracking can start.
 * - `canAsk`: the system has a question left to put to the owner.
 * - `limits`: what would hold tracking back.
 */
export async function readAccess() {
  const [foreground, background, isOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const isApproximate =
    foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced';
  return {
    isAllowed: foreground.granted && isOn,
    canAsk: foreground.granted
      ? !background.granted && background.canAskAgain
      : foreground.canAskAgain,
    limits: [!background.granted && 'background', isApproximate && 'approximate'].filter(Boolean),
  };
}

/** Puts the system's questions to the owner. Android asks for "all the time" on a page of its own. */
export async function requestAccess({ inBackground }) {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return;
  if (inBackground) await Location.requestBackgroundPermissionsAsync();
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    // It offers to switch location on, and rejects if the owner declines.
    await Location.enableNetworkProviderAsync().catch(() => {});
  }
}

export const openLocationSettings = () => Linking.openSettings();
