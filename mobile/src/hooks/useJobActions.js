import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/dialog';
import { act, deleteJob } from '@/services/jobs/job-writes';
import { useCustomerMessage } from './useCustomerMessage';
import { useErasure } from './useErasure';

/** The steps on Job Detail that cannot be taken back. Each asks first. */
export function useJobActions(job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerMessage } = useCustomerMessage();
  const { erase, isErasing } = useErasure(
    { id: job.customerId, ...job.customer },
    // The screens beneath may show this customer's other jobs.
    () => navigation.popToTop(),
  );

  const isSure = (question) =>
    confirm({ body: t('jobs:ask.final'), destructive: true, ...question });
  const cancelLabel = t('jobs:ask.keep');

  async function decline() {
    const question = { title: t('jobs:ask.decline'), confirmLabel: t('jobs:action.decline') };
    if (!(await isSure({ ...question, cancelLabel }))) return;
    if (await act(job, 'decline')) offerMessage('declined', job);
  }

  async function cancel() {
    const question = { title: t('jobs:ask.cancel'), confirmLabel: t('status:action.cancel') };
    if (!(await isSure({ ...question, cancelLabel }))) return;
    if (await act(job, 'cancel')) offerMessage('cancelled', job);
  }

  async function cancelTrip() {
    const isConfirmed = await confirm({
      title: t('trip:confirm.cancel'),
      confirmLabel: t('trip:cancel'),
      cancelLabel: t('trip:confirm.keep'),
      destructive: true,
    });
    if (isConfirmed) act(job, 'cancelTrip');
  }

  async function remove() {
    const isConfirmed = await isSure({
      icon: Trash,
      title: t('jobs:ask.delete'),
      body: t('jobs:ask.deleteBody'),
      confirmLabel: t('common:delete'),
      cancelLabel,
    });
    if (isConfirmed && (await deleteJob(job))) navigation.goBack();
  }

  return { decline, cancel, cancelTrip, remove, erase, isErasing };
}
