import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { signOutEverywhere, signOutHere } from '@/services/account';
import { ask } from '@/services/dialog';
import { waitingWrites } from '@/services/session';
import { useTrip } from '@/stores/trip';
import { useAction } from './useAction';

const WAYS = { here: signOutHere, everywhere: signOutEverywhere };

/** Asks where to sign out, with a warning when that would stop a trip or lose unsent edits. */
export function useSignOut() {
  const { t } = useTranslation();

  const { mutate, isPending } = useAction((way) => WAYS[way]());

  async function signOut() {
    const count = await waitingWrites();
    const warnings = [
      useTrip.getState().isSharing && t('trip:confirm.stopBody'),
      count > 0 && t('settings:account.unsent', { count }),
    ];
    const way = await ask({
      icon: LogOut,
      title: t('settings:account.signOut'),
      body: warnings.filter(Boolean).join('\n'),
      actions: [
        { label: t('settings:account.here'), value: 'here', variant: 'danger' },
        { label: t('settings:account.everywhere'), value: 'everywhere', variant: 'danger' },
        { label: t('common:cancel') },
      ],
    });
    if (way) mutate(way);
  }

  return { signOut, isSigningOut: isPending };
}
