import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MINUTE, SECOND } from '#core/calendar-days.js';
import { ok } from '../../../test/client.js';
import { startDrive } from '../../../test/drive.js';
import { startPushService } from '../../../test/push-service.js';
import { startTestServer } from '../../../test/server.js';
import { openViewer } from '../../../test/sockets.js';
import { createPush } from '../../adapters/push.js';

let server;
let pushService;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-10T09:00:00Z' });
  pushService = await startPushService();
  server.adapters.push = createPush({ ...server, post: pushService.post });
});
afterAll(() => Promise.all([server.close(), pushService.close()]));

const choose = async (van, minutes) =>
  ok(await server.public.put(`/t/${van.trip.token}/reminder`, { minutes }));
const subscribe = (van, subscription) =>
  server.public.post(`/t/${van.trip.token}/subscriptions`, subscription);
const waitingPushes = (van) =>
  server.db.selectFrom('pushSubscriptions').selectAll().where('tripId', '=', van.trip.id).execute();
const within = (minutes) => (state) => state.etaSeconds <= minutes * 60;

async function subscribedBrowser(van, statuses) {
  const browser = pushService.newBrowser(statuses);
  ok(await subscribe(van, browser.subscription));
  return browser;
}

async function sweepLater() {
  server.clock.advance(20 * SECOND);
  await server.sweep();
}

test('acceptance check 7: set to 10, the reminder fires once, on the page and in each browser', async () => {
  const van = await startDrive(server, { minutes: 14 });
  const viewer = await openViewer(server, van.trip);
  const browsers = [await subscribedBrowser(van), await subscribedBrowser(van)];
  await choose(van, 10);

  expect((await van.step()).reminderSent).toBe(false);
  expect((await van.driveUntil(within(10))).reminderSent).toBe(true);
  await expect.poll(() => waitingPushes(van)).toEqual([]);
  await van.driveUntil(within(4));
  await choose(van, 5);
  await sweepLater();
  await viewer.catchUp();

  expect(viewer.all('reminder')).toEqual([{ type: 'reminder', minutes: 10 }]);
  for (const { received } of browsers) {
    expect(received).toHaveLength(1);
    expect(received[0].message).toEqual({
      title: 'Marlow Plumbing',
      body: 'Arriving in about 10 minutes.',
      url: van.trip.url,
    });
    expect(received[0].headers).toMatchObject({ ttl: '600', urgency: 'high' });
    expect(received[0].sender).toMatchObject({
      key: server.keys.vapid.publicKey,
      aud: 'https://fcm.googleapis.com',
    });
  }
});

test('it is set to 5 at first, and a choice that has already passed fires at once', async () => {
  const van = await startDrive(server, { minutes: 8 });
  expect(await van.step(2)).toMatchObject({ reminderMinutes: 5, reminderSent: false });
  expect(await choose(van, 2)).toMatchObject({ reminderMinutes: 2, reminderSent: false });
  expect(await choose(van, 10)).toMatchObject({ reminderMinutes: 10, reminderSent: true });
  expect((await server.public.put(`/t/${van.trip.token}/reminder`, { minutes: 7 })).status).toBe(
    422,
  );
});

test('a choice made while the van is silent waits for its next fix', async () => {
  const van = await startDrive(server, { minutes: 8 });
  await van.step(2);
  server.clock.advance(3 * MINUTE);
  expect((await choose(van, 10)).reminderSent).toBe(false);
  expect((await van.step()).reminderSent).toBe(true);
});

describe('Web Push', () => {
  test('a push that fails is tried again, also after a restart', async () => {
    const van = await startDrive(server, { minutes: 3 });
    const browser = await subscribedBrowser(van, [503]);
    await van.step();
    await expect.poll(() => browser.requests).toBe(1);

    await server.restart();
    await sweepLater();
    await expect.poll(() => waitingPushes(van)).toEqual([]);
    expect(browser).toMatchObject({ requests: 2, received: [expect.anything()] });
  });

  test.each([
    ['a browser that is gone is forgotten', [410], 1],
    ['a service that keeps failing is given up', [500, 500, 500, 500, 500], 4],
  ])('%s', async (_, statuses, requests) => {
    const van = await startDrive(server, { minutes: 3 });
    const browser = await subscribedBrowser(van, statuses);
    await van.step();
    for (let count = 1; count < requests; count += 1) {
      await expect.poll(() => browser.requests).toBe(count);
      await sweepLater();
    }
    await expect.poll(() => waitingPushes(van)).toEqual([]);
    expect(browser).toMatchObject({ requests, received: [] });
  });

  test('five browsers at most, each counted once', async () => {
    const van = await startDrive(server);
    const first = await subscribedBrowser(van);
    const others = await Promise.all(
      [1, 2, 3, 4, 5].map(() => subscribe(van, pushService.newBrowser().subscription)),
    );

    expect(others.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 429]);
    expect((await subscribe(van, first.subscription)).status).toBe(204);
  });

  test("only the real push services' addresses are accepted", async () => {
    // No ping is sent on this trip, so nothing is ever pushed to these.
    const van = await startDrive(server);
    const { keys } = pushService.newBrowser().subscription;
    const statusesOf = (endpoints) =>
      Promise.all(
        endpoints.map(async (endpoint) => (await subscribe(van, { endpoint, keys })).status),
      );

    const real = [
      'https://updates.push.services.mozilla.com/wpush/v2/a',
      'https://web.push.apple.com/a',
      'https://wns2-db5p.notify.windows.com/w/?token=a',
    ];
    const foreign = [
      `${pushService.url}/a`,
      'http://fcm.googleapis.com/a',
      'https://fcm.googleapis.com:8443/a',
      'https://fcm.googleapis.com.example.com/a',
      'https://fcm.googleapis.com@example.com/a',
      'https://example.com/.push.apple.com',
      'nonsense',
    ];
    expect(await statusesOf(real)).toEqual(real.map(() => 204));
    expect(await statusesOf(foreign)).toEqual(foreign.map(() => 422));
  });
});
