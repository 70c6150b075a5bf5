import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { MINUTE, SECOND } from '#core/calendar-days.js';
import { countdown } from '#core/countdown.js';
import { ok } from '../../../test/client.js';
import { pingAt, startDrive } from '../../../test/drive.js';
import { pointsAlong, pointsEvery } from '../../../test/route-points.js';
import { startTestServer } from '../../../test/server.js';
import { openViewer } from '../../../test/sockets.js';

let server;
beforeAll(async () => (server = await startTestServer({ now: '2027-03-10T09:00:00Z' })));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const southOf = ({ lat, lng }, metres) => ({ lat: lat - metres / 111_195, lng });
const shownNow = (state) => countdown(state, Date.parse(state.serverTime));
const spyOnRouter = () => vi.spyOn(server.adapters.geo.router, 'route');
const jobStatus = async ({ owner, job }) => ok(await owner.get(`/jobs/${job.id}`)).status;

describe('position', () => {
  test('the link shows each fix as it was sent, and the minutes fall on one route', async () => {
    const van = await startDrive(server);
    const route = spyOnRouter();
    const first = await van.step();
    const later = await van.step(20);

    expect(later.position).toEqual({ ...van.points[20], lastFixAt: later.serverTime });
    expect(first.etaSeconds - later.etaSeconds).toBeGreaterThan(100);
    expect(route).toHaveBeenCalledOnce();
  });

  test('field case 1: a jump to the door is never shown or routed from', async () => {
    const van = await startDrive(server);
    await van.step();
    const viewer = await openViewer(server, van.trip);
    await viewer.next('position');
    const route = spyOnRouter();

    expect(await van.pingLater(southOf(van.job, 44))).toEqual({ ended: false });
    const state = await van.step();
    await viewer.catchUp();

    expect(viewer.all('position').map(({ lat }) => lat)).toEqual([
      van.points[0].lat,
      van.points[1].lat,
    ]);
    expect(state).toMatchObject({ status: 'en_route', reminderSent: false });
    expect(route).not.toHaveBeenCalled();
  });

  test('field case 1: a bad first fix at the door neither freezes the trip nor reminds', async () => {
    const van = await startDrive(server);
    await van.ping(southOf(van.job, 44));
    await van.routed();
    expect((await van.step(3)).position).toMatchObject(van.points[2]);
    await expect.poll(async () => (await van.state()).etaSeconds).toBeGreaterThan(300);
    expect((await van.step()).reminderSent).toBe(false);
  });

  test('field case 2: coarse fixes at the door cause no arrival and no reminder', async () => {
    const van = await startDrive(server);
    for (let count = 0; count < 5; count += 1)
      await van.pingLater(southOf(van.job, 56), { accuracyM: 1400 });
    expect(await van.step()).toMatchObject({
      status: 'en_route',
      reminderSent: false,
      position: van.points[0],
    });
  });

  test('field case 4: a replay and a duplicate change nothing, nor does a ping after the end', async () => {
    const van = await startDrive(server);
    const live = await van.step(20);
    const viewer = await openViewer(server, van.trip);
    await viewer.next('eta');
    const newest = pingAt(van.points[19], server.clock.now());
    server.clock.advance(SECOND);

    for (const sentAt of [undefined, new Date(server.clock.now()).toISOString()]) {
      await van.ping(van.points[2], {
        ...pingAt(van.points[2], server.clock.now() - 8 * MINUTE),
        sentAt,
      });
      await van.ping(newest, { ...newest, sentAt });
    }
    expect(await van.state()).toEqual({ ...live, serverTime: expect.any(String) });

    ok(await van.owner.post(`/trips/${van.trip.id}/end`, { reason: 'stopped' }));
    expect(await van.pingLater(van.points[20])).toEqual({ ended: true });
    await viewer.closed;
    expect(viewer.messages.map(({ type }) => type)).toEqual(['position', 'eta', 'end']);
  });

  test.each([
    { lat: 0, lng: 0 },
    { lat: 999, lng: -999 },
    { lat: null, lng: null },
    { accuracyM: 1e300 },
  ])('%j is answered 200 and ignored', async (fields) => {
    const van = await startDrive(server);
    await van.step();
    expect(await van.pingLater(van.points[1], fields)).toEqual({ ended: false });
    expect((await van.state()).position).toMatchObject(van.points[0]);
  });

  test.each([
    ['10 s apart on a fast clock', 3 * 3600_000, 10 * SECOND, 120],
    ['10 s apart on a slow clock', -3 * 3600_000, 10 * SECOND, 30],
    ['milliseconds apart', 0, 1, 30],
  ])(
    'pings in a rush, %s, all move the marker and none arrives',
    async (_, skew, stepMs, metres) => {
      const van = await startDrive(server, { minutes: 4 });
      const points = pointsAlong(van.route, metres).slice(-25);
      for (const [index, point] of points.entries()) {
        const { at } = pingAt(point, server.clock.now() + skew + index * stepMs);
        await van.ping(point, { at, sentAt: undefined });
        const state = await van.state();
        expect(state.position).toEqual({ ...point, lastFixAt: state.serverTime });
      }
      await expect.poll(async () => (await van.state()).etaSeconds ?? Infinity).toBeLessThan(60);
    },
  );
});

describe('arrival', () => {
  test('acceptance check 9: 30 s within 100 m arrives, and the link then holds no coordinate', async () => {
    const van = await startDrive(server);
    const viewer = await openViewer(server, van.trip);
    const answers = [];
    for (let count = 0; count < 4; count += 1)
      answers.push((await van.pingLater(southOf(van.job, 80))).ended);

    expect(answers).toEqual([false, false, false, true]);
    expect(await jobStatus(van)).toBe('arrived');
    expect(await viewer.next('end')).toEqual({ type: 'end', reason: 'arrived' });
    expect(await van.state()).toMatchObject({
      status: 'arrived',
      position: null,
      destination: null,
      etaSeconds: null,
    });

    const latecomer = await openViewer(server, van.trip);
    await latecomer.closed;
    expect(latecomer.messages).toEqual([{ type: 'end', reason: 'arrived' }]);
  });

  test('field case 5: after 6 minutes offline the newest fix shows at once, and arrives 30 s later', async () => {
    const van = await startDrive(server);
    await van.step(3);
    server.clock.advance(6 * MINUTE);
    const parked = southOf(van.job, 44);

    await van.ping(parked);
    expect(await van.state()).toMatchObject({ status: 'en_route', position: parked });
    for (let count = 0; count < 3; count += 1) await van.pingLater(parked);
    expect(await jobStatus(van)).toBe('arrived');
  });

  test('an approximate job has estimated minutes, and arrives only once its pin is confirmed', async () => {
    const owner = await server.newOwner();
    const van = await startDrive(server, {
      owner,
      job: await owner.addJob({ approximate: true }),
      minutes: 2,
    });
    expect(await van.arrive()).toMatchObject({ status: 'en_route', isEstimate: true });

    ok(
      await owner.patch(`/jobs/${van.job.id}`, {
        lat: van.job.lat,
        lng: van.job.lng,
        approximate: false,
      }),
    );
    expect(await van.pingLater(van.job)).toEqual({ ended: false });
    expect((await van.arrive()).status).toBe('arrived');
  });
});

describe('ETA', () => {
  test('acceptance check 8 and field case 6: a silent van goes stale, and its old ETA never reminds', async () => {
    const van = await startDrive(server);
    const { etaSeconds } = await van.step(2);
    server.clock.advance(3 * MINUTE);
    expect(shownNow(await van.state())).toMatchObject({ phase: 'stale', minutes: null });

    server.clock.advance(13 * MINUTE);
    await server.sweep();
    expect(await van.state()).toMatchObject({
      status: 'en_route',
      etaSeconds,
      reminderSent: false,
    });
    expect(shownNow(await van.step()).phase).toBe('counting');
  });

  test.each([
    ['in real time', (van, point) => van.pingLater(point)],
    [
      'in a rush',
      (van, point, index) =>
        van.ping(point, pingAt(point, server.clock.now() + index * 10 * SECOND)),
    ],
  ])(
    'field case 17: a van twice as quick as the router says is announced 8 to 12 minutes ahead, %s',
    async (_, send) => {
      const van = await startDrive(server, { minutes: 15 });
      spyOnRouter().mockResolvedValue({ points: van.route.points, seconds: 2400 });
      ok(await server.public.put(`/t/${van.trip.token}/reminder`, { minutes: 10 }));

      const points = pointsEvery({ ...van.route, seconds: 1200 }, 10);
      let sent = 0;
      do {
        await send(van, points[sent], sent);
        sent += 1;
      } while (!(await van.routed()).reminderSent);

      const minutesAhead = ((points.length - sent) * 10) / 60;
      expect(minutesAhead).toBeGreaterThanOrEqual(8);
      expect(minutesAhead).toBeLessThanOrEqual(12);
    },
  );

  test('off the map there is a marker and no minutes', async () => {
    const van = await startDrive(server);
    const route = spyOnRouter();
    const faraway = southOf(van.job, 80_000);
    for (let count = 0; count < 5; count += 1) await van.pingLater(faraway);

    await expect
      .poll(() => route.mock.settledResults)
      .toEqual([{ type: 'fulfilled', value: null }]);
    expect(await van.state()).toMatchObject({ position: faraway, etaSeconds: null });
  });

  test('while routing fails the last ETA is kept as an estimate, runs out, and never reminds', async () => {
    const van = await startDrive(server);
    const before = await van.step(2);
    const route = spyOnRouter().mockRejectedValue(new Error('The engine is down'));
    await server.restart();

    const kept = await van.step();
    expect(kept).toMatchObject({
      etaSeconds: before.etaSeconds,
      etaUpdatedAt: before.etaUpdatedAt,
      isEstimate: true,
    });
    server.clock.advance(before.etaSeconds * SECOND);
    expect(await van.step()).toMatchObject({ etaSeconds: null, reminderSent: false });

    route.mockRestore();
    await van.step(6);
    expect((await van.routed()).isEstimate).toBe(false);
  });

  test('a slow router holds up no ping, and its answer for an ended trip is dropped', async () => {
    const van = await startDrive(server, { minutes: 3 });
    let answer;
    spyOnRouter().mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await van.ping(van.points[0]);
    await van.pingLater(van.points[1]);
    ok(await van.owner.post(`/trips/${van.trip.id}/end`, { reason: 'stopped' }));

    answer(van.route);
    expect(await van.state()).toMatchObject({
      status: 'ended',
      etaSeconds: null,
      reminderSent: false,
    });
  });

  test('moving the pin re-routes at once, and a typed address takes the minutes away', async () => {
    const van = await startDrive(server);
    const before = await van.step(2);
    const viewer = await openViewer(server, van.trip);
    await viewer.next('eta');
    const moveTo = async (fields) => ok(await van.owner.patch(`/jobs/${van.job.id}`, fields));

    await moveTo(van.points[15]);
    expect((await viewer.next('destination')).destination).toEqual(van.points[15]);
    expect((await van.routed()).etaSeconds).toBeLessThan(before.etaSeconds / 2);

    await moveTo({ addressText: 'Behind the mill', placeId: null, lat: null, lng: null });
    expect(await van.step()).toMatchObject({
      status: 'en_route',
      destination: null,
      etaSeconds: null,
    });
  });
});
