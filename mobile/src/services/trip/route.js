import { Linking } from 'react-native';
import { isPlaced } from '@core/day-plan/day';
import { i18n } from '../i18n';
import { toast } from '../toast';
import { askAboutPin, isPinExact } from './pin';

const coordinatesOf = ({ lat, lng }) => `${lat},${lng}`;

/** This address opens the Google Maps app where it is installed, and its web page otherwise. */
function openDirections(destination) {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;
  return Linking.openURL(url).catch(() => toast.error(i18n.t('trip:mapsFailed')));
}

/** Driving directions to the job. Where its pin is a guess, the owner chooses what to trust. */
export async function openRoute(job) {
  if (isPinExact(job)) return openDirections(coordinatesOf(job));

  const toAddress = {
    label: i18n.t('trip:pin.toAddress'),
    value: encodeURIComponent(job.addressText),
  };
  const toPin = { label: i18n.t('trip:pin.toPin'), value: coordinatesOf(job) };
  const { pinned, choice } = await askAboutPin(job, {
    body: job.addressText,
    alternatives: isPlaced(job) ? [toAddress, toPin] : [toAddress],
  });
  const destination = pinned ? coordinatesOf(pinned) : choice;
  if (destination) await openDirections(destination);
}
