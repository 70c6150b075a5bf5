import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { billing } from '@/services/billing';
import { businessQuery } from '@/services/business';
import { ask } from '@/services/dialog';
import { errorCode, errorMessage } from '@/services/request-errors';
import { toast } from '@/services/toast';
import { useAction } from './useAction';

const planQuery = { queryKey: ['plan'], queryFn: billing.getPlan, staleTime: 0 };

export function usePlan() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  const outcomes = {
    onSuccess(result) {
      queryClient.setQueryData(planQuery.queryKey, result);
      queryClient.invalidateQueries({ queryKey: businessQuery.queryKey });
      if (result.plan === 'pro') toast.success(t('settings:plan.nowPro'));
      else toast.info(t('settings:plan.nothingToRestore'));
    },
    onError(error) {
      // Where Pro cannot be bought, the server's message says how to get it.
      if (errorCode(error) !== 'billing_unavailable') toast.error(errorMessage(error));
      else void ask({ title: t('settings:plan.pro'), body: errorMessage(error) });
    },
  };

  return {
    plan: useQuery(planQuery),
    upgrade: useAction(() => billing.purchase('pro'), outcomes),
    restore: useAction(() => billing.restore(), outcomes),
  };
}
