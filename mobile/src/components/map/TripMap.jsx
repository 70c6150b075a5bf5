import Constants from 'expo-constants';
import { Platform } from 'react-native';
import GoogleTripMap from './GoogleTripMap';
import KeylessTripMap from './KeylessTripMap';

/**
 * The van and the door: {destination, position, stale, onPick, bottomInset}. With `onPick` the owner
 * moves the destination by a tap or a drag. Google's map crashes a build that has no key for it.
 */
export default function TripMap(props) {
  const hasKey = Constants.expoConfig.extra.googleMaps[Platform.OS];
  return hasKey ? <GoogleTripMap {...props} /> : <KeylessTripMap {...props} />;
}
