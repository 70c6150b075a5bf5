import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, SECOND } from '#core/calendar-days.js';
import { httpClient, ok } from '../../../test/client.js';
import { pingAt, startDrive } from '../../../test/drive.js';
import { startTestServer } from '../../../test/server.js';
import { openOwnerSocket, openViewer } from '../../../test/sockets.js';
import { buildApp } from '../../app.js';

let server;
beforeEach(async () => (server = await startTestServer({ now: '2027-03-10T09:00:00Z' })));
afterEach(() => server.close());

const storedLats = async (van) =>
  (
    await server.db
      .selectFrom('locationPings')
      .select('lat')
      .where('tripId', '=', van.trip.id)
      .orderBy('at')
      .execute()
  ).map(({ lat }) => lat);

const socketPing = (van, point, ack) => ({
  type: 'ping',
  tripId: van.trip.id,
  ...pingAt(point, server.clock.now()),
  ack,
});

describe('one process', () => {
  test('a restart keeps the position, the ETA and the reminder choice, and reminds once', async () => {
    const van = await startDrive(server, { minutes: 5 });
    ok(await server.public.put(`/t/${van.trip.token}/reminder`, { minutes: 2 }));
    const before = await van.step(2);
    await server.restart();
    expect(await van.state()).toEqual(before);

    await van.driveUntil(({ reminderSent }) => reminderSent);
    await server.restart();
    const viewer = await openViewer(server, van.trip);
    await viewer.next('position');
    expect((await van.arrive()).status).toBe('arrived');
    await viewer.closed;
    expect(viewer.all('reminder')).toEqual([]);
  });

  test('the 30 s at the door run on through a restart', async () => {
    const van = await startDrive(server);
    for (let count = 0; count < 3; count += 1) await van.pingLater(van.job);
    await server.restart();
    expect(await van.pingLater(van.job)).toEqual({ ended: true });
  });

  test('a viewer that has stopped reading does not hold up a shutdown', async () => {
    const viewer = await openViewer(server, (await startDrive(server)).trip);
    viewer.socket.pause();
    const { clients } = server.app.websocketServer;
    const restarted = server.restart();
    await expect.poll(() => clients.size).toBe(0);
    await restarted;
  });

  test('an acknowledged ping is in the database, beside those of a trip deleted meanwhile', async () => {
    const [van, doomed] = [await startDrive(server), await startDrive(server)];
    const [socket, doomedSocket] = [
      await openOwnerSocket(server, van.owner),
      await openOwnerSocket(server, doomed.owner),
    ];
    await doomed.step();

    doomedSocket.send(socketPing(doomed, doomed.points[1]));
    socket.send(socketPing(van, van.points[0], 1));
    await doomedSocket.catchUp();
    ok(await doomed.owner.delete(`/jobs/${doomed.job.id}`));

    await socket.next('ack');
    expect(await storedLats(van)).toEqual([van.points[0].lat]);
  });

  test('a ping that cannot be stored is refused, also when retried, and is kept for later', async () => {
    const van = await startDrive(server);
    await van.step();
    server.clock.advance(10 * SECOND);
    const send = async () =>
      (
        await van.owner.post(
          `/trips/${van.trip.id}/pings`,
          pingAt(van.points[1], server.clock.now()),
        )
      ).status;

    await sql`alter table "locationPings" rename to "unreachable"`.execute(server.db);
    expect([await send(), await send()]).toEqual([503, 503]);
    await sql`alter table "unreachable" rename to "locationPings"`.execute(server.db);

    expect(await send()).toBe(200);
    expect(await storedLats(van)).toEqual([van.points[0].lat, van.points[1].lat]);
  });
});

describe('two processes on one database', () => {
  /** A second app. Its bus carries JSON a moment later, as PostgreSQL's does, and can be cut. */
  async function startPeer() {
    const { bus } = server.adapters;
    const resumeListeners = [];
    const peer = { isCut: false, resume: () => resumeListeners.forEach((listener) => listener()) };
    const carry = (message, deliver) =>
      peer.isCut || setImmediate(deliver, JSON.parse(JSON.stringify(message)));
    const { isShared } = bus;
    bus.isShared = true;
    onTestFinished(() => void Object.assign(bus, { isShared }));
    const peerBus = {
      isShared: true,
      publish: (channel, message) => carry(message, (copy) => bus.publish(channel, copy)),
      subscribe: (channel, listener) =>
        bus.subscribe(channel, (message) => carry(message, listener)),
      onResume: (listener) => resumeListeners.push(listener),
    };
    const app = await buildApp({
      ...server.app.context,
      adapters: { ...server.adapters, bus: peerBus },
    });
    onTestFinished(() => app.close());
    return Object.assign(peer, { app, url: await app.listen({ port: 0, host: '127.0.0.1' }) });
  }

  test('pings that reach either, or both, make one drive, one reminder and one arrival', async () => {
    const peer = await startPeer();
    const van = await startDrive(server, { minutes: 7 });
    const owners = [
      van.owner,
      httpClient(peer.url, { authorization: `Bearer ${van.owner.token}` }),
    ];
    const viewers = [await openViewer(server, van.trip), await openViewer(peer, van.trip)];
    server.adapters.push = { send: vi.fn(async () => {}) };
    const keys = { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) };
    ok(
      await server.public.post(`/t/${van.trip.token}/subscriptions`, {
        endpoint: 'https://web.push.apple.com/a',
        keys,
      }),
    );
    const ping = (owner, point) =>
      owner.post(`/trips/${van.trip.id}/pings`, pingAt(point, server.clock.now())).then(ok);

    for (const [index, point] of [...van.points, ...Array(5).fill(van.job)].entries()) {
      server.clock.advance(10 * SECOND);
      await Promise.all(
        (index % 3 === 2 ? owners : [owners[index % 3]]).map((owner) => ping(owner, point)),
      );
      if (index === 0) await van.routed();
    }

    for (const viewer of viewers) {
      expect((await viewer.next('end')).reason).toBe('arrived');
      expect(viewer.all('reminder')).toHaveLength(1);
      expect(
        viewer
          .all('position')
          .slice(0, 20)
          .map(({ lat }) => lat),
      ).toEqual(van.points.slice(0, 20).map(({ lat }) => lat));
    }
    expect(server.adapters.push.send).toHaveBeenCalledOnce();
    const { history } = ok(await van.owner.get(`/jobs/${van.job.id}`));
    expect(history.filter(({ status }) => status === 'arrived')).toHaveLength(1);
  });

  test('both sweepers expire a trip once', async () => {
    const peer = await startPeer();
    const van = await startDrive(server);
    server.clock.advance(12 * HOUR);
    await Promise.all([server.sweep(), peer.app.sweep()]);

    const { history } = ok(await van.owner.get(`/jobs/${van.job.id}`));
    expect(history.map(({ status }) => status).slice(-3)).toEqual([
      'scheduled',
      'en_route',
      'scheduled',
    ]);
  });

  test('what was missed while the bus was down is sent when it resumes', async () => {
    const peer = await startPeer();
    const van = await startDrive(server);
    await van.step();
    const [viewer, owner] = [
      await openViewer(peer, van.trip),
      await openOwnerSocket(peer, van.owner),
    ];
    await viewer.next('position');

    peer.isCut = true;
    await van.step(3);
    peer.isCut = false;
    peer.resume();
    expect(await viewer.next('position')).toMatchObject(van.points[3]);
    expect(await owner.closed).toBe(1012);
  });

  test('an end that was never announced reaches the viewer with the next sweep', async () => {
    const peer = await startPeer();
    const van = await startDrive(server);
    await van.step();
    const viewer = await openViewer(peer, van.trip);
    await viewer.next('position');

    peer.isCut = true;
    ok(await van.owner.post(`/trips/${van.trip.id}/end`, { reason: 'stopped' }));
    await peer.app.sweep();
    expect((await viewer.next('end')).reason).toBe('stopped');
  });
});
