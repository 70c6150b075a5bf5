import { saveBusiness } from '@/services/business';
import { useAction } from './useAction';
import { useBusiness } from './useBusiness';

/** One field of the business as `[value, change]`. It changes at once, and goes back if refused. */
export function useBusinessSetting(field) {
  const saved = useBusiness()[field];
  const { mutate, isPending, variables } = useAction((value) => saveBusiness({ [field]: value }), {
    scope: { id: 'business' },
  });
  return [isPending ? variables : saved, (value) => mutate(value)];
}
