import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { HOUR } from '#core/calendar-days.js';
import { ok } from '../../../test/client.js';
import { startTrip } from '../../../test/drive.js';
import { startTestServer } from '../../../test/server.js';

let server;
beforeAll(async () => (server = await startTestServer({ now: '2027-03-10T09:00:00Z' })));
afterAll(() => server.close());

const services = () => server.app.context.services;
const start = (owner, job, more, id = randomUUID()) =>
  owner.put(`/trips/${id}`, { jobId: job.id, ...more });
const statusOf = async (owner, job) => ok(await owner.get(`/jobs/${job.id}`)).status;
const startsOf = (owner) => services().trips.startedThisMonth(owner.business);
const refusalOf = ({ status, body }) => [status, body.error?.code];

async function useStarts(owner, job, count) {
  for (let used = 0; used < count; used += 1) {
    const trip = await startTrip(owner, job);
    ok(await owner.post(`/trips/${trip.id}/end`, { reason: 'cancelled' }));
  }
}

async function ownerWithJob() {
  const owner = await server.newOwner();
  return [owner, await owner.addJob()];
}

test('Start puts the job en route and gives a link with no position yet', async () => {
  const [owner, job] = await ownerWithJob();
  const trip = await startTrip(owner, job);

  expect(trip).toMatchObject({
    url: `${server.url}/t/${trip.token}`,
    position: null,
    etaSeconds: null,
    delivery: 'manual',
  });
  expect(trip.token).toMatch(/^[\w-]{32}$/);
  expect(await statusOf(owner, job)).toBe('en_route');
  expect(ok(await owner.get('/trips/active')).trip).toEqual(trip);
  expect(ok(await owner.get(`/jobs/${job.id}/trip`)).trip).toEqual(trip);
});

test('a double tap or a late retry makes one trip, counts once and sends one link', async () => {
  const [owner, job] = await ownerWithJob();
  const send = vi.spyOn(services().whatsapp, 'sendTrackingLink').mockResolvedValue('whatsapp');
  const id = randomUUID();

  const trips = (await Promise.all([1, 2, 3, 4].map(() => start(owner, job, {}, id)))).map(ok);
  ok(await owner.post(`/trips/${id}/end`, { reason: 'cancelled' }));
  trips.push(ok(await start(owner, job, {}, id)));

  expect(new Set(trips.map(({ token, delivery }) => `${token} ${delivery}`))).toEqual(
    new Set([`${trips[0].token} whatsapp`]),
  );
  expect(send).toHaveBeenCalledOnce();
  expect(await startsOf(owner)).toBe(1);
  expect(await statusOf(owner, job)).toBe('scheduled');
  send.mockRestore();
});

test('a link that WhatsApp fails to deliver is marked, even if the failure comes first', async () => {
  const [owner, job] = await ownerWithJob();
  const send = vi
    .spyOn(services().whatsapp, 'sendTrackingLink')
    .mockImplementation(async ({ trip }) => {
      await services().trips.markUndelivered(trip.id);
      return 'whatsapp';
    });
  expect((await startTrip(owner, job)).delivery).toBe('failed');
  send.mockRestore();
});

test('of racing Starts on different jobs, one wins and one is counted', async () => {
  const owner = await server.newOwner();
  const jobs = await Promise.all(Array.from({ length: 12 }, () => owner.addJob()));
  const answers = await Promise.all(jobs.map((job) => start(owner, job)));

  expect(answers.map(refusalOf).sort()).toEqual([
    [200, undefined],
    ...Array(11).fill([409, 'trip_active']),
  ]);
  expect(await startsOf(owner)).toBe(1);
});

test('ending one trip to start another returns the first job to scheduled', async () => {
  const [owner, first] = await ownerWithJob();
  const second = await owner.addJob();
  const trip = await startTrip(owner, first);
  await startTrip(owner, second, { endOther: true });

  expect([await statusOf(owner, first), await statusOf(owner, second)]).toEqual([
    'scheduled',
    'en_route',
  ]);
  expect(ok(await server.public.get(`/t/${trip.token}/state`)).endReason).toBe('cancelled');
});

test('acceptance check 10: the 21st Start of a month is refused and creates nothing', async () => {
  const [owner, job] = await ownerWithJob();
  const other = await owner.addJob();
  await useStarts(owner, job, 19);
  const twentieth = await startTrip(owner, job);

  expect(refusalOf(await start(owner, other, { endOther: true }))).toEqual([402, 'plan_limit']);
  expect(ok(await owner.get(`/jobs/${other.id}/trip`)).trip).toBeNull();
  expect(ok(await owner.get('/trips/active')).trip.id).toBe(twentieth.id);
  expect(await startsOf(owner)).toBe(20);

  await services().business.update(owner.business.id, { plan: 'pro', planExpiresAt: null });
  await startTrip(owner, other, { endOther: true });
});

test('racing Starts that each end the other stop at the free limit', async () => {
  const [owner, job] = await ownerWithJob();
  const answers = await Promise.all(
    Array.from({ length: 30 }, () => start(owner, job, { endOther: true })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(20).fill(200),
    ...Array(10).fill(402),
  ]);
});

test('a job needs a pin and a booking before Start', async () => {
  const [owner, job] = await ownerWithJob();
  const typed = await owner.addJob({
    placeId: null,
    lat: null,
    lng: null,
    addressText: 'The yard',
  });
  ok(await owner.post(`/jobs/${job.id}/actions`, { action: 'cancel' }));

  expect(refusalOf(await start(owner, typed))).toEqual([409, 'needs_pin']);
  expect(refusalOf(await start(owner, job))).toEqual([409, 'wrong_state']);
  expect(await startsOf(owner)).toBe(0);
});

test('another business can neither see nor touch a trip, nor take its id', async () => {
  const [owner, job] = await ownerWithJob();
  const [stranger, strangersJob] = await ownerWithJob();
  const trip = await startTrip(owner, job);

  const answers = [
    await start(stranger, job),
    await start(stranger, strangersJob, {}, trip.id),
    await stranger.get(`/jobs/${job.id}/trip`),
    await stranger.post(`/trips/${trip.id}/pings`, { lat: job.lat, lng: job.lng }),
    await stranger.post(`/trips/${trip.id}/end`, { reason: 'stopped' }),
  ];
  expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(404));
  expect(ok(await owner.get('/trips/active')).trip).toEqual(trip);
});

test('a forgotten trip does not block the next day, even before the sweeper has run', async () => {
  const [owner, job] = await ownerWithJob();
  await startTrip(owner, job);
  server.clock.advance(12 * HOUR);

  expect(ok(await owner.get('/trips/active')).trip).toBeNull();
  await startTrip(owner, await owner.addJob());
  expect(ok(await owner.get(`/jobs/${job.id}/trip`)).trip.endReason).toBe('expired');
  expect(await statusOf(owner, job)).toBe('scheduled');
});

test("field case 10: the month turns at midnight in the business's zone", async () => {
  server.clock.set('2027-03-31T22:30:00Z');
  const [owner, job] = await ownerWithJob();
  await useStarts(owner, job, 20);
  expect((await start(owner, job)).status).toBe(402);

  server.clock.set('2027-03-31T23:30:00Z');
  await startTrip(owner, job);
  expect(await startsOf(owner)).toBe(1);
});
