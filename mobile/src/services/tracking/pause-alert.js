// Android may silence tracking while the owner is looking at Maps, and then no code of ours runs.
// So the system always holds an alert, which each delivered ping puts off.
import { MINUTE, SECOND } from '@core/calendar-days';
import { STALE_AFTER_MS } from '@core/countdown';
import { useSession } from '@/stores/session';
import { cancelTripAlert, scheduleTripAlert } from '../alert-display';
import { i18n } from '../i18n';
import { restoreLanguage } from '../language';
import { log } from '../log';

const ALERT_AFTER_MS = STALE_AFTER_MS + MINUTE;
const PUT_OFF_EVERY_MS = 30 * SECOND;

let putOffAt = 0;
let queue = Promise.resolve();

function inOrder(step) {
  queue = queue.then(step).catch((error) => log.warn('No pause alert', error.message));
  return queue;
}

export function putOffPauseAlert() {
  const now = Date.now();
  if (Math.abs(now - putOffAt) < PUT_OFF_EVERY_MS) return queue;
  putOffAt = now;
  return inOrder(async () => {
    // Woken for a position alone, the app has not read its settings.
    if (useSession.getState().status === 'loading') await restoreLanguage();
    await scheduleTripAlert({
      title: i18n.t('trip:sharing.paused'),
      body: i18n.t('trip:sharing.pausedBody'),
      at: now + ALERT_AFTER_MS,
    });
  });
}

export function cancelPauseAlert() {
  putOffAt = 0;
  return inOrder(cancelTripAlert);
}
