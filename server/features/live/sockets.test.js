import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { SECOND } from '#core/calendar-days.js';
import { fromAnotherClient, ok } from '../../../test/client.js';
import { pingAt, startDrive } from '../../../test/drive.js';
import { startTestServer } from '../../../test/server.js';
import { openOwnerSocket, openSocket, openViewer } from '../../../test/sockets.js';

let server;
beforeAll(async () => (server = await startTestServer({ now: '2027-03-10T09:00:00Z' })));
afterAll(() => server.close());

function pingOf(van, index, ack) {
  server.clock.advance(10 * SECOND);
  return {
    type: 'ping',
    tripId: van.trip.id,
    ...pingAt(van.points[index], server.clock.now()),
    ack,
  };
}

const many = (count, open) => Promise.all(Array.from({ length: count }, open));

describe('the owner socket', () => {
  test('pings sent straight after auth reach the viewer in order', async () => {
    const van = await startDrive(server);
    const viewer = await openViewer(server, van.trip);
    const owner = await openSocket(server.url, '/ws');
    for (const message of [
      { type: 'auth', token: van.owner.token },
      pingOf(van, 0),
      pingOf(van, 1, 7),
    ])
      owner.send(message);

    expect(await owner.next('ack')).toEqual({ type: 'ack', ack: 7, ended: false });
    const { etaSeconds } = await viewer.next('eta');
    expect(viewer.all('position').at(-1)).toMatchObject({
      ...van.points[1],
      serverTime: expect.any(String),
    });
    expect(etaSeconds).toBeGreaterThan(300);
  });

  test('a ping runs no query of its own', async () => {
    const van = await startDrive(server);
    await van.step(2);
    const owner = await openOwnerSocket(server, van.owner);
    const [select, transaction] = [
      vi.spyOn(server.db, 'selectFrom'),
      vi.spyOn(server.db, 'transaction'),
    ];
    onTestFinished(() => vi.restoreAllMocks());
    for (let index = 2; index < 22; index += 1) owner.send(pingOf(van, index, index));

    await expect.poll(() => owner.all('ack')).toHaveLength(20);
    expect(select.mock.calls.length + transaction.mock.calls.length).toBeLessThan(10);
  });

  test("an ended, unknown or someone else's trip is acknowledged as ended, and does not move", async () => {
    const [van, other] = [await startDrive(server), await startDrive(server)];
    ok(await van.owner.post(`/trips/${van.trip.id}/end`, { reason: 'stopped' }));
    const owner = await openOwnerSocket(server, van.owner);

    for (const tripId of [van.trip.id, randomUUID(), other.trip.id]) {
      owner.send({ ...pingOf(other, 0, 1), tripId });
      expect((await owner.next('ack')).ended).toBe(true);
    }
    expect((await other.state()).position).toBeNull();
  });

  test('it hears of the start, the opened link and the end; only a watcher hears each fix', async () => {
    const account = await server.newOwner();
    const [quiet, watcher] = [
      await openOwnerSocket(server, account),
      await openOwnerSocket(server, account),
    ];
    watcher.send({ type: 'watch' });
    await watcher.catchUp();

    const van = await startDrive(server, { owner: account });
    await van.step(2);
    ok(await server.public.get(`/t/${van.trip.token}`));
    expect(ok(await account.get('/trips/active')).trip.openedAt).toBeNull();
    await many(2, () => server.public.post(`/t/${van.trip.token}/opened`).then(ok));
    ok(await account.post(`/trips/${van.trip.id}/end`, { reason: 'arrived' }));
    await Promise.all([quiet.catchUp(), watcher.catchUp()]);

    const news = quiet.all('trip').map(({ trip }) => [Boolean(trip.openedAt), trip.endReason]);
    expect(news).toEqual([
      [false, null],
      [true, null],
      [true, 'arrived'],
    ]);
    expect(quiet.all('jobs').length).toBeGreaterThanOrEqual(3);
    expect(watcher.all('trip').map(({ trip }) => trip.position?.lat)).toContain(van.points[0].lat);
  });

  test.each([{ type: 'auth', token: 'wrong' }, { type: 'watch' }, null])(
    '%j as the first message closes it as signed out',
    async (message) => {
      const stranger = await openSocket(server.url, '/ws');
      stranger.send(message);
      expect(await stranger.closed).toBe(4401);
      expect(stranger.messages).toEqual([]);
    },
  );

  test("signing out closes that session's sockets, and signing out everywhere the rest", async () => {
    const account = await server.newOwner();
    const sessions = [
      account,
      await server.signIn(account.email),
      await server.signIn(account.email),
    ];
    const [first, second, third] = await Promise.all(
      sessions.map((session) => openOwnerSocket(server, session)),
    );

    ok(await sessions[0].post('/auth/sign-out', {}));
    expect(await first.closed).toBe(4401);
    await second.catchUp();
    ok(await sessions[1].post('/auth/sign-out', { everywhere: true }));
    expect([await second.closed, await third.closed]).toEqual([4401, 4401]);
  });
});

test('a viewer misses nothing from the moment its socket opens, however slow the database', async () => {
  const van = await startDrive(server, { minutes: 2 });
  const { trips } = server.app.context.services;
  const { holdByToken } = trips;
  const slowly = (token) => pause(SECOND).then(() => holdByToken(token));
  vi.spyOn(trips, 'holdByToken').mockImplementationOnce(slowly);

  const viewer = await openViewer(server, van.trip);
  await van.step();
  await expect.poll(() => viewer.all('reminder')).toHaveLength(1);
});

describe('limits', () => {
  test('malformed messages are ignored by both sockets', async () => {
    const van = await startDrive(server);
    const sockets = [await openOwnerSocket(server, van.owner), await openViewer(server, van.trip)];
    const value = fc.jsonValue({ maxDepth: 1 });
    const almostPing = fc.record({
      type: fc.constant('ping'),
      tripId: fc.constant(van.trip.id),
      lat: value,
      lng: fc.double(),
      at: value,
    });
    const texts = fc.sample(
      fc.oneof(
        fc.string(),
        fc.json({ maxDepth: 1 }),
        almostPing.map((ping) => JSON.stringify(ping)),
      ),
      { seed: 1, numRuns: 300 },
    );

    for (const { socket, catchUp } of sockets) {
      for (const text of texts) socket.send(text);
      expect(await catchUp()).toEqual({ type: 'beat' });
    }
    expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });

  test('a message over 2 KB, or a flood, drops the socket', async () => {
    const van = await startDrive(server);
    const [large, flood] = [
      await openViewer(server, van.trip),
      await openOwnerSocket(server, van.owner),
    ];
    large.send('x'.repeat(3000));
    for (let count = 0; count < 2500; count += 1) flood.send({});
    expect([await large.closed, await flood.closed]).toEqual([
      expect.toBeOneOf([1009, 1006]),
      1006,
    ]);
  });

  test('a trip has 100 viewers at most, and a place that is left can be taken', async () => {
    const van = await startDrive(server);
    await van.step();
    const viewers = await many(100, () => openViewer(server, van.trip));
    await Promise.all(viewers.map((viewer) => viewer.next('position')));
    expect(await (await openViewer(server, van.trip)).closed).toBe(1013);

    viewers[0].close();
    await expect
      .poll(async () => (await openViewer(server, van.trip)).next('position'))
      .toMatchObject(van.points[0]);
  });

  test('an owner has 20 sockets at most, and a client 100 that have not signed in', async () => {
    const account = await server.newOwner();
    await many(20, () => openOwnerSocket(server, account));
    await expect(openOwnerSocket(server, account)).rejects.toThrow('Closed before');

    const options = { headers: fromAnotherClient() };
    await many(100, () => openSocket(server.url, '/ws', options));
    expect(await (await openSocket(server.url, '/ws', options)).closed).toBe(1013);
  });

  test('a socket that does not sign in is closed after 10 s, and not as signed out', async () => {
    const setTimer = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => vi.restoreAllMocks());
    const silent = await openSocket(server.url, '/ws');
    const [timeUp, , ...values] = setTimer.mock.calls.findLast(([, ms]) => ms === 10 * SECOND);
    timeUp(...values);
    expect(await silent.closed).toBe(1008);
  });

  test('an unknown link is told that it is over', async () => {
    const viewer = await openViewer(server, { token: 'x'.repeat(32) });
    await viewer.closed;
    expect(viewer.messages).toEqual([{ type: 'end', reason: 'expired' }]);
  });
});
