import { ask } from '../dialog';
import { i18n } from '../i18n';

// Safari goes on reporting "prompt" after the owner has answered.
let lastAnswer = 'prompt';

export async function readAccess() {
  const { state: reported } = await navigator.permissions.query({ name: 'geolocation' });
  const state = reported === 'prompt' ? lastAnswer : reported;
  return { isAllowed: state === 'granted', canAsk: state === 'prompt', limits: ['browser'] };
}

export async function requestAccess() {
  lastAnswer = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      ({ code, PERMISSION_DENIED }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'granted'),
      // The timeout runs from the owner's answer, which is all that is wanted here.
      { maximumAge: Infinity, timeout: 1000 },
    );
  });
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = () =>
  ask({ title: i18n.t('trip:access.settings'), body: i18n.t('trip:access.inBrowser') });
