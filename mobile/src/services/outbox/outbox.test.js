import { randomUUID } from 'node:crypto';
import { memoryStorage, newWrite, noSignal, openEngine } from '../../../test/jobs-engine';
import { newOwner } from '../../../test/owner';
import { changedFields } from '../jobs/changed-fields';
import { dayList } from '../jobs/lists';
import versionOne from './fixtures/version-1.json';

let owner;
let job;

beforeEach(async () => {
  owner = await newOwner();
  job = await owner.addJob();
});

const onServer = async (id = job.id) => (await owner.api.get(`/jobs/${id}`)).data;
const shownBy = (engine, id = job.id) => engine.shown.getState().jobs[id];
const queueOf = (engine) => engine.outbox.store.getState();
const note = (notes) => newWrite('edit', job.id, { notes });
const action = (name) => newWrite('act', job.id, { action: name });

async function sendAll(engine, ...writes) {
  await engine.outbox.add(writes);
  await engine.outbox.send();
}

test('a write shows at once, survives a restart with no signal, and is sent when it returns', async () => {
  const storage = memoryStorage();
  let isOnline = true;
  const request = (config) => (isOnline ? owner.api(config) : noSignal());
  const first = await openEngine(owner, { storage, request });
  await first.read('agenda');
  isOnline = false;
  await sendAll(first, note('Ladder'));
  expect(shownBy(first).notes).toBe('Ladder');
  first.outbox.close();

  const second = await openEngine(owner, { storage, request });
  expect(shownBy(second)).toMatchObject({ notes: 'Ladder', request: job.request });
  expect(await second.outbox.flush(job.id)).toBe('unreachable');
  isOnline = true;
  expect(await second.outbox.flush(job.id)).toBe('sent');
  expect((await onServer()).notes).toBe('Ladder');
});

test('a write whose answer was lost does not undo what another device did since', async () => {
  let losesAnswers = true;
  const request = (config) => (losesAnswers ? owner.api(config).then(noSignal) : owner.api(config));
  const engine = await openEngine(owner, { request });
  await sendAll(engine, note('Mine'));
  await owner.api.patch(`/jobs/${job.id}`, { notes: 'Theirs' });
  losesAnswers = false;
  // A retry that is already under way still loses its answer.
  while (queueOf(engine).waiting.length > 0) await engine.outbox.send();
  expect((await onServer()).notes).toBe('Theirs');
  expect(shownBy(engine).notes).toBe('Theirs');
});

test('an answer from before a write cannot take it back off the screen', async () => {
  let deliverLate;
  const late = new Promise((resolve) => (deliverLate = resolve));
  const stale = await owner.api.get('/jobs', { params: { date: job.scheduledDate } });
  const request = (config) => (config.method ? owner.api(config) : late);
  const engine = await openEngine(owner, { request });
  const reading = engine.read('day', job.scheduledDate);
  const added = newWrite('save', randomUUID(), { ...job, notes: 'New' });
  await sendAll(engine, note('Ladder'), added);
  deliverLate(stale);
  await reading;
  const notes = dayList(engine.shown.getState().jobs, job.scheduledDate).map((each) => each.notes);
  expect(notes).toEqual(['Ladder', 'New']);
});

const answer = (status, data) => () => Promise.reject({ response: { status, data } });

test.each([
  ['a fault', answer(500, { error: { code: 'internal' } })],
  ['a rate limit', answer(429, { error: { code: 'rate_limited' } })],
  ['an expired sign-in', answer(401, { error: { code: 'unauthorized' } })],
  ["a proxy's error page", answer(403, '<html>')],
  ['a Wi-Fi sign-in page', async () => ({ status: 200, data: '<html>' })],
])('%s keeps the write waiting', async (_, request) => {
  const engine = await openEngine(owner, { request });
  await sendAll(engine, newWrite('delete', job.id));
  expect(queueOf(engine)).toMatchObject({ waiting: [{ kind: 'delete' }], refused: [] });
});

test('a refused new job keeps its later edits, and does not block other jobs', async () => {
  const engine = await openEngine(owner);
  const id = randomUUID();
  const save = newWrite('save', id, { ...job, customer: { name: 'Omar', phone: '12' } });
  const edit = { ...newWrite('edit', id, { notes: 'Typed' }), job: { notes: 'Typed' } };
  await sendAll(engine, save, edit, note('Ladder'));
  expect(queueOf(engine)).toMatchObject({
    waiting: [],
    refused: [
      { job: { notes: 'Typed' }, error: { fields: { 'customer.phone': expect.any(String) } } },
    ],
  });
  expect(shownBy(engine, id)).toBeUndefined();
  expect((await onServer()).notes).toBe('Ladder');
});

test('an undoable write is withdrawn unsent, and a later write cannot overtake it', async () => {
  const engine = await openEngine(owner);
  await engine.read('agenda');
  await engine.outbox.add([action('arrive'), action('complete')], { undoable: true });
  expect(await engine.outbox.flush(randomUUID())).toBe('sent');
  expect(shownBy(engine).status).toBe('completed');
  await engine.outbox.undo();
  expect([shownBy(engine).status, (await onServer()).status]).toEqual(['scheduled', 'scheduled']);

  await engine.outbox.add([action('arrive')], { undoable: true });
  await sendAll(engine, action('complete'));
  expect((await onServer()).status).toBe('completed');
});

test('a write that cannot be stored is neither shown nor sent', async () => {
  const storage = memoryStorage();
  const engine = await openEngine(owner, { storage });
  await engine.read('agenda');
  storage.setItem = () => Promise.reject(new Error('Disk full'));
  await expect(sendAll(engine, note('Ladder'))).rejects.toThrow('Disk full');
  expect([shownBy(engine).notes, (await onServer()).notes]).toEqual([null, null]);
});

test('the first stored format still opens, and only for its own account', async () => {
  const id = randomUUID();
  const storage = memoryStorage();
  const text = JSON.stringify(versionOne).replaceAll('JOB_ID', id).replace('USER_ID', owner.userId);
  await storage.setItem('outbox', text);
  const stranger = await openEngine(await newOwner(), { storage });
  expect(queueOf(stranger)).toMatchObject({ waiting: [], refused: [] });

  const engine = await openEngine(owner, { storage });
  await engine.outbox.send();
  expect(await onServer(id)).toMatchObject({ status: 'arrived', notes: 'Bring the long ladder' });
  expect(queueOf(engine)).toMatchObject({ waiting: [], refused: versionOne.refused });
});

test('an edit sends what changed, with a window or an address kept whole', () => {
  const { customer, addressText, lat, lng, scheduledDate, windowStart } = job;
  const same = { customer: { ...customer }, addressText, lat, lng, unit: '' };
  const window = { scheduledDate, windowStart, windowEnd: '12:00' };
  expect(changedFields(job, { ...same, ...window })).toEqual(window);
  expect(changedFields(job, { ...same, lat: 51 })).toEqual({ addressText, lat: 51, lng });
});
