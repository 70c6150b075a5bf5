import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { addDays, dayIn, toTime } from '@core/calendar-days';
import { nextStatus } from '@core/job-status';
import { memoryStorage, newWrite, noSignal, openEngine } from '../../../test/jobs-engine';
import { newOwner } from '../../../test/owner';
import { dayList } from '../jobs/lists';

const FATES = [
  'arrives',
  'dropped',
  'answerLost',
  'repeated',
  'delayed',
  'answerDelayed',
  'replayed',
];
const STEPS = [
  'add',
  'add',
  'note',
  'move',
  'reorder',
  'advance',
  'cancel',
  'delete',
  'refresh',
  'restart',
];

/** Gives each request the next of `fates`. A replayed one reaches the server again at the very end. */
function badNetwork(api, fates) {
  const replays = [];
  const underWay = [];
  let count = 0;
  const behaviours = {
    arrives: api,
    dropped: noSignal,
    answerLost: (config) => api(config).then(noSignal, noSignal),
    repeated: (config) => Promise.allSettled([api(config), api(config)]).then(() => api(config)),
    delayed: (config) => pause(15).then(() => api(config)),
    answerDelayed: (config) => api(config).finally(() => pause(15)),
    replayed: (config) => api(config).finally(() => replays.push(config)),
  };
  return {
    request(config) {
      underWay.push(behaviours[fates[count++ % fates.length]](config));
      return underWay.at(-1);
    },
    async heal() {
      fates = ['arrives'];
      await Promise.allSettled(underWay);
    },
    replay: () => Promise.allSettled(replays.map((config) => api(config))),
  };
}

function writeFor(step, number, days, jobs) {
  const date = days[number % days.length];
  const start = (8 + (number % 9)) * 60;
  const window = { scheduledDate: date, windowStart: toTime(start), windowEnd: toTime(start + 60) };
  if (step === 'add') {
    const customer = { name: `Customer ${number}`, phone: '+12025550143' };
    return newWrite('save', randomUUID(), { customer, addressText: 'Mill Lane', ...window });
  }
  if (step === 'reorder') {
    const jobIds = dayList(jobs, date)
      .map(({ id }) => id)
      .reverse();
    return { ...newWrite('reorder', undefined, { jobIds }), date };
  }
  const open = days
    .flatMap((day) => dayList(jobs, day))
    .filter((job) => job.status !== 'completed');
  if (open.length === 0) return null;
  const { id, status } = open[number % open.length];
  return {
    note: newWrite('edit', id, { notes: `Note ${number}` }),
    move: newWrite('edit', id, window),
    advance: newWrite('act', id, {
      action: nextStatus(status, 'complete') ? 'complete' : 'arrive',
    }),
    cancel: newWrite('act', id, { action: 'cancel' }),
    delete: newWrite('delete', id),
  }[step];
}

const essentials = ({ id, status, notes, windowStart, history }) => ({
  id,
  status,
  notes,
  windowStart,
  history: history.map((change) => change.status),
});

async function checkRun(steps, fates) {
  const owner = await newOwner();
  const today = dayIn(Date.now(), owner.business.timeZone);
  const days = [addDays(today, 1), addDays(today, 2)];
  const network = badNetwork(owner.api, fates);
  const phone = { storage: memoryStorage(), request: network.request };
  // What the owner meant: the same writes, on a phone that never hears from the server.
  const intent = await openEngine(owner, { request: noSignal });
  const daysOf = ({ shown }) =>
    days.map((day) => dayList(shown.getState().jobs, day).map(essentials));

  let engine = await openEngine(owner, phone);
  for (const [step, number] of [['add', 0], ['add', 2], ...steps]) {
    if (step === 'restart') {
      engine.outbox.close();
      engine = await openEngine(owner, phone);
    } else if (step === 'refresh') {
      engine.read('day', days[number % days.length]).catch(() => {});
    } else {
      const write = writeFor(step, number, days, intent.shown.getState().jobs);
      if (write) await Promise.all([engine.outbox.add([write]), intent.outbox.add([write])]);
    }
    await (number % 3 ? pause(number % 5) : engine.outbox.send());
  }

  await network.heal();
  while (engine.outbox.store.getState().waiting.length > 0) await engine.outbox.send();
  await network.replay();
  const onServer = await Promise.all(
    days.map(async (date) =>
      (await owner.api.get('/jobs', { params: { date } })).data.jobs.map(essentials),
    ),
  );
  await Promise.all(days.map((day) => engine.read('day', day)));

  expect(engine.outbox.store.getState().refused).toEqual([]);
  expect(onServer).toEqual(daysOf(intent));
  expect(daysOf(engine)).toEqual(onServer);
}

test('through dropped, repeated and delayed requests and restarts, app and server end as the owner meant', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(99)), { minLength: 12, maxLength: 24 }),
      fc.array(fc.constantFrom(...FATES), { minLength: 5, maxLength: 12 }),
      checkRun,
    ),
    { seed: 5, numRuns: 20, endOnFailure: true },
  ));
