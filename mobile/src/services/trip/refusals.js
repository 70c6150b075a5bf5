// What the owner is offered when Start cannot go through.
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import { ask, confirm } from '../dialog';
import { i18n } from '../i18n';
import { navigationRef } from '../navigation';
import { sendText } from '../outreach';
import { openRoute } from './route';

export const confirmEndingOther = () =>
  confirm({
    icon: Truck,
    title: i18n.t('trip:other.title'),
    body: i18n.t('trip:other.body'),
    confirmLabel: i18n.t('trip:other.confirm'),
  });

export const confirmMovingToToday = (day) =>
  confirm({
    icon: CalendarDays,
    title: i18n.t('trip:otherDay.title', { day }),
    confirmLabel: i18n.t('trip:otherDay.confirm'),
  });

/** With no trip the owner can still set off, and send a plain text. True if they pick `remedy` instead. */
async function offerSettingOff(job, onMyWay, { remedy, ...dialog }) {
  const answer = await ask({
    ...dialog,
    actions: [
      { label: remedy, value: 'remedy' },
      { label: i18n.t('trip:noSignal.text'), value: 'text', variant: 'secondary' },
      { label: i18n.t('status:action.route'), value: 'route', variant: 'secondary' },
      { label: i18n.t('common:close'), variant: 'ghost' },
    ],
  });
  if (answer === 'text') await sendText(job.customer.phone, onMyWay);
  if (answer === 'route') await openRoute(job);
  return answer === 'remedy';
}

export async function offerUpgrade(job, onMyWay) {
  const isWanted = await offerSettingOff(job, onMyWay, {
    icon: Sparkles,
    title: i18n.t('errors:code.plan_limit'),
    body: i18n.t('trip:plan.body'),
    remedy: i18n.t('trip:plan.upgrade'),
  });
  if (isWanted) navigationRef.navigate('Plan');
}

/** Resolves to true if the owner wants another try. */
export const offerWithoutSignal = (job, onMyWay) =>
  offerSettingOff(job, onMyWay, {
    icon: CloudOff,
    title: i18n.t('trip:noSignal.title'),
    body: i18n.t('trip:noSignal.body'),
    remedy: i18n.t('common:retry'),
  });

export const confirmRetryingTracking = () =>
  confirm({
    icon: MapPinOff,
    title: i18n.t('trip:sharing.failed'),
    body: i18n.t('trip:sharing.failedBody'),
    confirmLabel: i18n.t('common:retry'),
    cancelLabel: i18n.t('common:close'),
  });
