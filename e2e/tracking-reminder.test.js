import { createECDH, randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startDrive } from '../test/drive.js';
import { expectText, setHidden, textOf, useTrackingPage } from './support/tracking-page.js';

const BANNER = 'Marlow Plumbing is nearly there';
const ALLOWED = { permissions: ['notifications'] };

// The push service is left out: what the server would send it is handed to the browser's worker.
const pushed = [];
const suite = useTrackingPage({
  adapters: { push: { send: async (subscription, message) => void pushed.push(message) } },
});

const subscription = {
  endpoint: 'https://fcm.googleapis.com/fcm/send/stand-in',
  keys: {
    p256dh: createECDH('prime256v1').generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  },
};

async function deliverPush(page, message) {
  const devtools = await page.context().newCDPSession(page);
  const listed = new Promise((resolve) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first);
    }),
  );
  await devtools.send('ServiceWorker.enable');
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: suite.server.url,
    registrationId: (await listed).registrationId,
    data: JSON.stringify(message),
  });
}

const alertsOf = (page) => page.evaluate(() => window.alerts);
const choice = (page, minutes) => page.getByRole('radio', { name: `${minutes} min` });
const notificationsOf = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => ({ title, body }));
  });

async function setOff(minutes) {
  const drive = await startDrive(suite.server, { minutes });
  await drive.step();
  return drive;
}

async function choose(page, drive, minutes) {
  await page.locator('[data-provider]').waitFor();
  await choice(page, minutes).check();
  await expect.poll(async () => (await drive.state()).reminderMinutes).toBe(minutes);
}

describe('the reminder', () => {
  test('acceptance check 7: set to 10, an ETA of 9 minutes notifies once, and later pings do not', async () => {
    const drive = await setOff(12);
    expect((await drive.state()).etaSeconds).toBeGreaterThan(600);
    const page = await suite.open(drive.trip, ALLOWED);
    expect(await choice(page, 5).isChecked()).toBe(true);
    await choose(page, drive, 10);
    expect(await textOf(page, '#banner')).toBe('');

    await drive.driveUntil(({ etaSeconds }) => etaSeconds <= 540);
    await expectText(page, '#banner').toBe(BANNER);
    await expect.poll(() => notificationsOf(page)).toHaveLength(1);
    const { tones } = await alertsOf(page);
    expect(tones).toBeGreaterThan(0);

    await drive.driveUntil(({ etaSeconds }) => etaSeconds <= 240);
    await expectText(page, 'h2').toBe('4 min');
    expect(await alertsOf(page)).toMatchObject({
      notifications: { length: 1 },
      vibrations: 1,
      tones,
    });

    await page.reload();
    await expectText(page, '#banner').toBe(BANNER);
    expect(await choice(page, 10).isChecked()).toBe(true);
    expect(await alertsOf(page)).toEqual({ notifications: [], vibrations: 0, tones: 0 });
  });

  test('a subscribed browser shows one notification, though push and socket both arrive', async () => {
    const drive = await setOff(7);
    const page = await suite.open(drive.trip, { ...ALLOWED, subscription });
    await expectText(page, '#reminder-hint').toMatch(/even if you close this page/);

    await drive.driveUntil(({ reminderSent }) => reminderSent);
    await expectText(page, '#banner').toBe(BANNER);
    await expect.poll(() => pushed).toHaveLength(1);
    await deliverPush(page, pushed[0]);
    await expect
      .poll(() => notificationsOf(page))
      .toEqual([{ title: 'Marlow Plumbing', body: 'Arriving in about 5 minutes.' }]);
    expect((await alertsOf(page)).notifications).toEqual([]);
  });

  test('asks for permission on a tap, and never before', async () => {
    const drive = await setOff(7);
    const page = await suite.open(drive.trip, {
      subscription,
      prepare: (page) =>
        page.addInitScript(() => {
          let permission = 'default';
          Object.defineProperty(Notification, 'permission', { get: () => permission });
          Notification.requestPermission = async () => (permission = 'granted');
        }),
    });
    await page.locator('[data-provider]').waitFor();
    expect(await page.evaluate(() => Notification.permission)).toBe('default');
    await page.getByRole('button', { name: 'Notify me' }).tap();
    await expectText(page, '#reminder-hint').toMatch(/even if you close this page/);
  });

  test('a choice that is already due fires at once', async () => {
    const drive = await setOff(8);
    const page = await suite.open(drive.trip, ALLOWED);
    await choose(page, drive, 10);
    await expectText(page, '#banner').toBe(BANNER);
  });

  test('a reminder missed by a dead socket rings on waking', async () => {
    const drive = await setOff(7);
    const page = await suite.open(drive.trip, {
      prepare: (page) => page.routeWebSocket('**/ws', () => {}),
    });
    await page.locator('[data-provider]').waitFor();
    await drive.driveUntil(({ reminderSent }) => reminderSent);
    await setHidden(page, false);
    await expectText(page, '#banner').toBe(BANNER);
    expect((await alertsOf(page)).vibrations).toBe(1);
  });

  test('a choice that could not be saved is put back, with a message', async () => {
    const drive = await setOff(7);
    const page = await suite.open(drive.trip, ALLOWED);
    await page.locator('[data-provider]').waitFor();
    await page.route('**/reminder', (route) => route.abort());
    await choice(page, 2).tap();
    await expectText(page, '#reminder-error').toBe('Your choice was not saved. Try again.');
    expect(await choice(page, 5).isChecked()).toBe(true);

    await page.unroute('**/reminder');
    await choose(page, drive, 2);
    await expectText(page, '#reminder-error').toBe('');
  });

  test('a browser with no notifications says so, keeps the screen on, and rings', async () => {
    const drive = await setOff(7);
    const page = await suite.open(drive.trip, {
      prepare: (page) =>
        page.addInitScript(() => {
          delete window.Notification;
          window.locks = 0;
          navigator.wakeLock.request = async () => {
            window.locks++;
            return Object.assign(new EventTarget(), { released: false });
          };
        }),
    });
    await expectText(page, '#reminder-hint').toMatch(/^This browser cannot notify you/);
    await page.getByRole('button', { name: 'Keep screen on' }).tap();
    await expectText(page, '#reminder-hint').toMatch(/^The screen will stay on/);
    await setHidden(page, true);
    await setHidden(page, false);
    expect(await page.evaluate(() => window.locks)).toBe(2);

    await drive.driveUntil(({ reminderSent }) => reminderSent);
    await expectText(page, '#banner').toBe(BANNER);
    expect((await alertsOf(page)).tones).toBeGreaterThan(0);
  });
});
