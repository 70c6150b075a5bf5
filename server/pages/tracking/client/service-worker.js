// Shows the reminder while the tracking page is closed. Its scope is the trip's link.
import { showReminder } from './show-reminder.js';

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('push', (event) => {
  event.waitUntil(showReminder(self.registration, event.data.json()));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTrackingPage());
});

async function openTrackingPage() {
  const { scope } = self.registration;
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const page = pages.find(({ url }) => url.startsWith(scope));
  await (page ? page.focus() : self.clients.openWindow(scope));
}
