import { showReminder } from './show-reminder.js';
import { request } from './live-trip.js';

/**
 * The browser's own notifications for one trip. `mode()` is how the reminder can reach this
 * browser: 'ask' (not yet permitted), 'push', 'page' (only while the page is open) or 'none'.
 */
export function createNotifications({ path, workerUrl, vapidKey }, onChange) {
  // Safari's tabs on an iPhone, and pages not served over HTTPS, have no notifications at all.
  const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
  let registering = null;
  let isSubscribed = false;

  async function register() {
    // A worker a trip: its scope is the link that a tap on the notification opens.
    await navigator.serviceWorker.register(workerUrl, { scope: path });
    return navigator.serviceWorker.ready;
  }

  async function subscribe() {
    try {
      registering ??= register();
      const { pushManager } = await registering;
      const subscription = await pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey: vapidKey,
      });
      const { endpoint, keys } = subscription.toJSON();
      const body = { endpoint, keys };
      isSubscribed = (await request(`${path}/subscriptions`, { method: 'POST', body })).ok;
    } catch {
      // Private windows and some browsers have no push service. The open page still notifies.
    }
    onChange();
  }

  function mode() {
    if (!isSupported || Notification.permission === 'denied') return 'none';
    if (Notification.permission === 'default') return 'ask';
    return isSubscribed ? 'push' : 'page';
  }

  if (mode() === 'page') subscribe();
  window.addEventListener('online', () => mode() === 'page' && subscribe());

  return {
    mode,

    /** Must be called straight from a tap. */
    async ask() {
      if (mode() !== 'ask') return;
      await Notification.requestPermission();
      onChange();
      if (mode() === 'page') await subscribe();
    },

    /** A subscribed browser gets its one notification by push, so the page adds none. */
    async show(message) {
      if (mode() === 'page') await showReminder(await (registering ??= register()), message);
    },

    async close() {
      await (await registering)?.unregister();
    },
  };
}
