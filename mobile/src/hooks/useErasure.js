import { useQuery } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { isolate } from '@core/format';
import { eraseCustomer, erasureRequestsQuery } from '@/services/customers';
import { confirm } from '@/services/dialog';
import { errorMessage } from '@/services/request-errors';
import { toast } from '@/services/toast';
import { useAction } from './useAction';
import { useFormat } from './useFormat';

const NOBODY = [];

/** The customers who have asked, on the privacy page, to be erased. */
export const useErasureRequests = () => useQuery(erasureRequestsQuery).data ?? NOBODY;

/** `erase()` asks first, and names the phone: a customer is a number, whoever booked with it. */
export function useErasure({ id, name, phone }, onErased) {
  const { t } = useTranslation();
  const format = useFormat();
  const erasing = useAction(
    async () => {
      await eraseCustomer(id);
      toast.success(t('jobs:ask.erased'));
      onErased?.();
    },
    { onError: (error) => toast.error(t('jobs:ask.notErased'), errorMessage(error)) },
  );

  async function erase() {
    const isConfirmed = await confirm({
      icon: UserX,
      title: t('jobs:ask.erase', { name: isolate(name) }),
      body: t('jobs:ask.eraseBody', { phone: format.phone(phone) }),
      confirmLabel: t('jobs:action.erase'),
      destructive: true,
    });
    if (isConfirmed) erasing.mutate();
  }

  return { erase, isErasing: erasing.isPending };
}
