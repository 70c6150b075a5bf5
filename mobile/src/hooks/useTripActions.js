import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/dialog';
import { act } from '@/services/jobs/job-writes';
import { sendToCustomer } from '@/services/outreach';
import { toast } from '@/services/toast';
import { startTracking } from '@/services/tracking/tracker';
import { arrive } from '@/services/trip/arrive';
import { obtainAccess } from '@/services/trip/permission';
import { stopSharing } from '@/services/trip/server';
import { useTrip } from '@/stores/trip';
import { useCustomerMessage } from './useCustomerMessage';

/** What Live Trip's buttons do. Each way of ending works with no signal, and leaves the screen. */
export function useTripActions(trip, job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messageFor } = useCustomerMessage();

  const leave = () => navigation.isFocused() && navigation.goBack();
  const confirmEnding = (dialog) =>
    confirm({ ...dialog, cancelLabel: t('trip:confirm.keep'), destructive: true });

  return {
    async arrive() {
      if (await arrive(job)) leave();
    },

    async cancelTrip() {
      const isSure = await confirmEnding({
        title: t('trip:confirm.cancel'),
        body: t('trip:other.body'),
        confirmLabel: t('trip:cancel'),
      });
      if (isSure && (await act(job, 'cancelTrip'))) leave();
    },

    async stopSharing() {
      const isSure = await confirmEnding({
        title: t('trip:confirm.stop'),
        body: t('trip:confirm.stopBody'),
        confirmLabel: t('trip:stop'),
      });
      if (!isSure) return;
      stopSharing(trip.id);
      toast.success(t('trip:sharing.stopped'));
      leave();
    },

    async shareHere() {
      if (await obtainAccess()) await startTracking({ restart: true });
    },

    async sendLink(channel) {
      const message = messageFor('trackingLink', job, { url: trip.url });
      const outcome = await sendToCustomer({ phone: job.customer.phone, message, channel });
      if (outcome === 'opened') useTrip.setState({ isLinkResent: true });
    },
  };
}
