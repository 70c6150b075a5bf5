// What the owner is offered when Start cannot go through.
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

export async function offerUpgrade() {
  const isWanted = await confirm({
    icon: Sparkles,
    title: i18n.t('errors:code.plan_limit'),
    body: i18n.t('trip:plan.body'),
    confirmLabel: i18n.t('trip:plan.upgrade'),
  });
  if (isWanted) navigationRef.navigate('Plan');
}

/** Resolves to true if the owner wants another try. A text needs no data, so it may still get through. */
export async function offerWithoutSignal(job, onMyWay) {
  const answer = await ask({
    icon: CloudOff,
    title: i18n.t('trip:noSignal.title'),
    body: i18n.t('trip:noSignal.body'),
    actions: [
      { label: i18n.t('common:retry'), value: 'retry' },
      { label: i18n.t('trip:noSignal.text'), value: 'text', variant: 'secondary' },
      { label: i18n.t('status:action.route'), value: 'route', variant: 'secondary' },
      { label: i18n.t('common:close'), variant: 'ghost' },
    ],
  });
  if (answer === 'text') await sendText(job.customer.phone, onMyWay);
  if (answer === 'route') await openRoute(job);
  return answer === 'retry';
}

export const confirmRetryingTracking = () =>
  confirm({
    icon: MapPinOff,
    title: i18n.t('trip:sharing.failed'),
    body: i18n.t('trip:sharing.failedBody'),
    confirmLabel: i18n.t('common:retry'),
    cancelLabel: i18n.t('common:close'),
  });
