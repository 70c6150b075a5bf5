import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok } from '../../../test/client.js';
import { useServer } from '../../../test/use-server.js';

const TODAY = '2027-03-10';
const server = useServer({ now: `${TODAY}T08:00:00Z` });

const idsOf = (jobs) => jobs.map(({ id }) => id);
const listed = async (owner, query) =>
  idsOf(ok(await owner.get(`/jobs?${new URLSearchParams(query)}`)).jobs);
const act = (owner, job, action, headers) =>
  owner.post(`/jobs/${job.id}/actions`, { action }, headers);
const at = (windowStart) => ({ windowStart, windowEnd: '20:00' });

test('a job with a day and window is scheduled, with its phone read', async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob({ customer: { name: 'Dana', phone: '020 7946 0123' } });
  expect(job).toMatchObject({
    status: 'scheduled',
    source: 'manual',
    customer: { phone: '+442079460123' },
    photos: [],
  });
  expect(ok(await owner.get(`/jobs/${job.id}`))).toEqual(job);
});

test.each([
  [{ customer: { name: ' ', phone: '+12025550143' } }, 'customer.name'],
  [{ customer: { name: 'Dana', phone: '12345' } }, 'customer.phone'],
  [{ scheduledDate: '2027-02-30' }, 'scheduledDate'],
  [{ windowEnd: '08:00' }, 'windowEnd'],
  [{ windowStart: null }, 'windowStart'],
  [{ lng: null }, 'lng'],
])('%j is refused at %s', async (changes, field) => {
  const owner = await server.newOwner();
  const job = await owner.addJob();
  const { status, body } = await owner.put(`/jobs/${job.id}`, { ...job, ...changes });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('jobs take the place that their window implies, until dragged', async () => {
  const owner = await server.newOwner();
  const noon = await owner.addJob(at('12:00'));
  const early = await owner.addJob(at('08:00'));
  const late = await owner.addJob(at('16:00'));
  expect(await listed(owner, { date: TODAY })).toEqual(idsOf([early, noon, late]));

  ok(await owner.put(`/days/${TODAY}/order`, { jobIds: idsOf([late, early, noon]) }));
  ok(await owner.patch(`/jobs/${late.id}`, { notes: 'Side gate' }));
  expect(await listed(owner, { date: TODAY })).toEqual(idsOf([late, early, noon]));
});

test('actions follow the transition table and are recorded', async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob();
  expect((await act(owner, job, 'complete')).status).toBe(409);
  for (const action of ['arrive', 'arrive', 'complete']) ok(await act(owner, job, action));

  expect(ok(await owner.get(`/jobs/${job.id}`)).history.map(({ status }) => status)).toEqual([
    'scheduled',
    'arrived',
    'completed',
  ]);
  expect((await act(owner, job, 'cancel')).status).toBe(409);
  expect((await owner.patch(`/jobs/${job.id}`, { scheduledDate: '2027-03-11' })).status).toBe(409);
});

test('a repeated write changes nothing, even after later ones', async () => {
  const owner = await server.newOwner();
  const path = `/jobs/${(await owner.addJob()).id}`;
  const once = { 'idempotency-key': randomUUID() };
  await Promise.all([
    owner.patch(path, { notes: 'First' }, once),
    owner.patch(path, { notes: 'First' }, once),
  ]);
  ok(await owner.patch(path, { notes: 'Second' }));
  expect(ok(await owner.patch(path, { notes: 'First' }, once)).notes).toBe('Second');
});

test('another business can neither see nor take a job', async () => {
  const [owner, other] = [await server.newOwner(), await server.newOwner()];
  const job = await owner.addJob();
  const answers = [
    await other.get(`/jobs/${job.id}`),
    await other.put(`/jobs/${job.id}`, job),
    await other.delete(`/jobs/${job.id}`),
  ];
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await listed(other, { customerId: job.customerId })).toEqual([]);
});

test('Today keeps open jobs from earlier days, and the calendar counts each day', async () => {
  const owner = await server.newOwner();
  const left = await owner.addJob({ scheduledDate: '2027-03-08' });
  const current = await owner.addJob();
  ok(await act(owner, await owner.addJob({ scheduledDate: '2027-03-08' }), 'cancel'));

  const today = ok(await owner.get('/today'));
  expect([today.date, idsOf(today.jobs), idsOf(today.unfinished)]).toEqual([
    TODAY,
    [current.id],
    [left.id],
  ]);
  expect(ok(await owner.get('/calendar?from=2027-03-01&to=2027-03-31')).days).toEqual([
    { date: '2027-03-08', count: 1, minutes: 120 },
    { date: TODAY, count: 1, minutes: 120 },
  ]);
});

test('search ignores case, accents and phone spelling, and finds cancelled jobs', async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob({
    customer: { name: 'Zoë Müller', phone: '+442079460123' },
    unit: 'Top 4',
    request: 'Boiler 100% dead',
  });
  await owner.addJob();
  ok(await act(owner, job, 'cancel'));
  for (const q of ['zoe MULLER', 'mueller', 'top 4', 'boiler zoë', '020 7946 0123', '%'])
    expect(await listed(owner, { q }), q).toEqual([job.id]);
  expect(ok(await owner.get('/customers?q=mull')).customers).toMatchObject([
    { name: 'Zoë Müller', lastJob: { addressText: job.addressText } },
  ]);
});

test('one phone is one customer, who goes with their last job', async () => {
  const owner = await server.newOwner();
  const jobs = [await owner.addJob(), await owner.addJob()];
  expect(jobs[1].customerId).toBe(jobs[0].customerId);
  for (const job of jobs) expect(ok(await owner.delete(`/jobs/${job.id}`)).id).toBe(job.id);
  expect(ok(await owner.get('/customers')).customers).toEqual([]);
});
