import { useEffect } from 'react';
import { showAlert } from '@/services/alert-display';
import { i18n } from '@/services/i18n';
import { onLive } from '@/services/live';
import { log } from '@/services/log';
import { push } from '@/services/push';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const warn = (error) => log.warn('Alerts are unavailable', error.message);

/** Raises an alert for each new request, if the owner wants them. Mounted once. */
export function useRequestAlerts() {
  const isWanted = usePreferences((preferences) => preferences.requestAlerts);
  const userId = useSession((session) => session.userId);

  useEffect(() => {
    if (!isWanted) return undefined;
    push.register().catch(warn);
    const stops = [
      onLive('request', ({ name }) => push.send(userId, i18n.t('jobs:inbox.alert'), name)),
      push.onReceive((message) => showAlert(message).catch(warn)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isWanted, userId]);
}
