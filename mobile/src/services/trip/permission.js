import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTrip } from '@/stores/trip';
import { ask, confirm } from '../dialog';
import { i18n } from '../i18n';
import { openLocationSettings, readAccess, requestAccess } from '../tracking/access';

/** The limits that the owner can lift in Settings, with their warnings. */
export const LIMIT_WARNINGS = {
  approximate: { title: 'trip:limit.approximate', body: 'trip:limit.approximateBody' },
  background: { title: 'trip:limit.background', body: 'trip:limit.backgroundBody' },
};

const hasSeen = (what) => useTrip.getState().seen.includes(what);
const markSeen = (what) => useTrip.setState(({ seen }) => ({ seen: [...seen, what] }));

const explain = ({ limits }) =>
  confirm({
    icon: MapPin,
    title: i18n.t('trip:access.title'),
    body: i18n.t(limits.includes('browser') ? 'trip:access.browserBody' : 'trip:access.body'),
    confirmLabel: i18n.t('trip:access.continue'),
  });

async function offerSettings() {
  const isWanted = await confirm({
    icon: MapPinOff,
    title: i18n.t('trip:access.deniedTitle'),
    body: i18n.t('trip:access.deniedBody'),
    confirmLabel: i18n.t('trip:access.settings'),
  });
  if (isWanted) await openLocationSettings();
}

/** Each warning is a dialog once. After that it stands on Live Trip, and Start is one tap. */
async function acceptLimits(limits) {
  for (const limit of limits.filter((name) => name in LIMIT_WARNINGS && !hasSeen(name))) {
    const answer = await ask({
      icon: TriangleAlert,
      title: i18n.t(LIMIT_WARNINGS[limit].title),
      body: i18n.t(LIMIT_WARNINGS[limit].body),
      actions: [
        { label: i18n.t('trip:limit.proceed'), value: 'start' },
        { label: i18n.t('trip:access.settings'), value: 'settings', variant: 'secondary' },
      ],
    });
    markSeen(limit);
    if (answer === 'settings') await openLocationSettings();
    if (answer !== 'start') return false;
  }
  return true;
}

/** Explains, asks and warns as far as needed. Resolves to whether tracking may start. */
export async function obtainAccess() {
  let access = await readAccess();
  const isFirstTime = access.canAsk && !hasSeen('explanation');
  if (isFirstTime) {
    if (!(await explain(access))) return false;
    markSeen('explanation');
  }
  if (isFirstTime || !access.isAllowed) {
    await requestAccess({ inBackground: isFirstTime });
    access = await readAccess();
  }
  if (access.isAllowed) return acceptLimits(access.limits);
  await offerSettings();
  return false;
}
