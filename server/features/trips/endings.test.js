import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '#core/calendar-days.js';
import { ok, signIn } from '../../../test/client.js';
import { startDrive, startTrip } from '../../../test/drive.js';
import { startTestServer } from '../../../test/server.js';
import { openViewer } from '../../../test/sockets.js';
import { saveBatch } from './position-store.js';

let server;
beforeAll(async () => (server = await startTestServer({ now: '2027-03-10T09:00:00Z' })));
afterAll(() => server.close());

const end = (reason) => (van) => van.owner.post(`/trips/${van.trip.id}/end`, { reason });
const act = (action) => (van) => van.owner.post(`/jobs/${van.job.id}/actions`, { action });
const jobStatus = async ({ owner, job }) => ok(await owner.get(`/jobs/${job.id}`)).status;
const rowsOf = (table, van) =>
  server.db.selectFrom(table).selectAll().where('tripId', '=', van.trip.id).execute();

async function watchedDrive() {
  const van = await startDrive(server);
  await van.step(2);
  const viewer = await openViewer(server, van.trip);
  await viewer.next('position');
  return [van, viewer];
}

test.each([
  ['Arrived', end('arrived'), 'arrived', 'arrived'],
  ['Stop sharing', end('stopped'), 'stopped', 'en_route'],
  ['Cancel trip', end('cancelled'), 'cancelled', 'scheduled'],
  ["the job's Arrived", act('arrive'), 'arrived', 'arrived'],
  ["the job's Cancel trip", act('cancelTrip'), 'cancelled', 'scheduled'],
  ['cancelling the job', act('cancel'), 'cancelled', 'cancelled'],
])(
  '%s ends the trip for the viewer and the phone, and a second ending changes nothing',
  async (_, finish, endReason, status) => {
    const [van, viewer] = await watchedDrive();
    ok(await finish(van));
    ok(await end('cancelled')(van));

    expect((await viewer.next('end')).reason).toBe(endReason);
    expect(await van.state()).toMatchObject({ endReason, position: null, destination: null });
    expect(await van.pingLater(van.points[2])).toEqual({ ended: true });
    expect(await jobStatus(van)).toBe(status);
  },
);

test('after Stop sharing the job can share again, on a new link', async () => {
  const van = await startDrive(server);
  ok(await end('stopped')(van));
  const again = await startTrip(van.owner, van.job);

  expect(again.token).not.toBe(van.trip.token);
  expect(ok(await van.owner.get(`/jobs/${van.job.id}/trip`)).trip.id).toBe(again.id);
  expect((await van.state()).status).toBe('ended');
});

test('deleting the job kills the link and leaves no position', async () => {
  const [van, viewer] = await watchedDrive();
  ok(await van.owner.delete(`/jobs/${van.job.id}`));

  expect((await viewer.next('end')).reason).toBe('cancelled');
  expect((await server.public.get(`/t/${van.trip.token}/state`)).status).toBe(404);
  expect(await rowsOf('locationPings', van)).toEqual([]);
});

test('at 12 hours the link is gone at once, and the sweeper then frees the job', async () => {
  const [van, viewer] = await watchedDrive();
  server.clock.set(new Date(Date.parse(van.trip.startedAt) + 12 * HOUR).toISOString());

  expect((await server.public.get(`/t/${van.trip.token}/state`)).status).toBe(404);
  expect(await van.ping(van.points[2])).toEqual({ ended: true });
  await Promise.all([server.sweep(), server.sweep()]);
  expect((await viewer.next('end')).reason).toBe('expired');
  expect(viewer.all('position')).toHaveLength(1);
  expect(await jobStatus(van)).toBe('scheduled');
});

test('each arrival stores the first ETA beside the time that the drive took', async () => {
  const van = await startDrive(server, { minutes: 4 });
  const { etaSeconds } = await van.step();
  await van.arrive();

  const row = await server.db
    .selectFrom('trips')
    .selectAll()
    .where('id', '=', van.trip.id)
    .executeTakeFirst();
  expect(row.predictedSeconds).toBe(etaSeconds);
  expect(Math.abs(row.actualSeconds - van.points.length * 10)).toBeLessThanOrEqual(60);
});

test('all positions are purged 7 days after the end, however many, and the trip stays', async () => {
  const van = await startDrive(server);
  await van.step(3);
  const [{ progress }] = await rowsOf('tripProgress', van);
  const fixes = Array.from({ length: 4500 }, (_, at) => ({ ...van.points[0], at }));
  await saveBatch(server.db, new Map([[van.trip.id, { progress: JSON.parse(progress), fixes }]]));
  ok(await end('arrived')(van));
  const counts = async () => [
    (await rowsOf('locationPings', van)).length,
    (await rowsOf('tripProgress', van)).length,
  ];

  server.clock.advance(7 * DAY - SECOND);
  await server.sweep();
  expect(await counts()).toEqual([4503, 1]);

  server.clock.advance(SECOND);
  await server.sweep();
  expect(await counts()).toEqual([0, 0]);
  expect(ok(await van.owner.get(`/jobs/${van.job.id}/trip`)).trip.endReason).toBe('arrived');
});

test("the link's JSON is never cached, names no customer, and stays out of the log", async () => {
  const van = await startDrive(server);
  await van.step();
  const { headers, body } = await server.public.get(`/t/${van.trip.token}/state`);

  expect(headers.get('cache-control')).toBe('no-store');
  expect(JSON.stringify(body)).not.toMatch(/Dana|0143|tap drips/);
  expect(server.logLines.join()).not.toContain(van.trip.token);
  expect((await server.public.get('/t/%00/state')).status).toBe(404);
});

test.each([
  ['on the phone that is driving stops the sharing', true, false, 'stopped'],
  ['everywhere, from a second device, stops the sharing', false, true, 'stopped'],
  ['on a second device leaves the trip running', false, false, null],
])('signing out %s', async (_, isDriver, everywhere, endReason) => {
  const [van, viewer] = await watchedDrive();
  const device = isDriver ? van.owner : await signIn(server, van.owner.email);
  ok(await device.post('/auth/sign-out', { everywhere }));

  expect((await van.state()).endReason).toBe(endReason);
  if (endReason) expect((await viewer.next('end')).reason).toBe(endReason);
  else expect(await van.pingLater(van.points[2])).toEqual({ ended: false });
  expect(await jobStatus({ ...van, owner: await signIn(server, van.owner.email) })).toBe(
    'en_route',
  );
});
