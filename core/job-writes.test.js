import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toTime } from './calendar-days.js';
import { isOpen, nextStatus, OWNER_ACTIONS, STATUSES } from './job-status.js';
import {
  applyAction,
  applyEdit,
  blankJob,
  compareJobs,
  orderDay,
  placeInDay,
} from './job-writes.js';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 11 });

const WINDOW = { scheduledDate: '2027-03-10', windowStart: '09:00', windowEnd: '11:00' };
const jobAt = (hour, index) => ({
  ...blankJob(`job-${index}`, 0),
  windowStart: toTime(hour * 60),
  windowEnd: '23:00',
});
const hours = fc.array(fc.integer({ min: 6, max: 20 }), { minLength: 1, maxLength: 12 });
const idsOf = (jobs) => jobs.map(({ id }) => id);
const dayOf = (starts) => starts.map(jobAt).reduce((day, job) => placeInDay(day, job), []);

test('every open job can be cancelled, and a closed one never changes', () => {
  for (const status of STATUSES)
    expect(nextStatus(status, 'cancel')).toBe(isOpen(status) ? 'cancelled' : null);
  expect(STATUSES.filter((status) => !isOpen(status))).toEqual([
    'completed',
    'cancelled',
    'declined',
  ]);
});

test('whatever is tried, the history ends on the status, and only an arrived job completes', () => {
  holds(fc.array(fc.constantFrom('start', ...OWNER_ACTIONS)), (actions) => {
    const booked = applyEdit(blankJob('a', 0), WINDOW, 0);
    const { status, history } = actions.reduce(
      (job, action) => applyAction(job, action, 1) ?? job,
      booked,
    );
    expect(history.at(-1).status).toBe(status);
    if (status === 'completed') expect(history.at(-2).status).toBe('arrived');
  });
});

test('jobs added in any order fall into the order of their windows', () => {
  holds(hours, (starts) => {
    const windows = dayOf(starts)
      .sort(compareJobs)
      .map(({ windowStart }) => windowStart);
    expect(windows).toEqual(windows.toSorted());
  });
});

test('a dragged order holds, and a later job does not disturb it', () => {
  holds(hours, fc.integer({ min: 6, max: 20 }), (starts, hour) => {
    const dragged = idsOf(dayOf(starts)).reverse();
    const day = placeInDay(
      orderDay(dayOf(starts), [...dragged, 'unknown', dragged[0]]),
      jobAt(hour, 'late'),
    );
    expect(idsOf(day.sort(compareJobs)).filter((id) => id !== 'job-late')).toEqual(dragged);
  });
});

test('a retyped address loses the old pin', () => {
  const pinned = applyEdit(
    blankJob('a', 0),
    { addressText: '12 Tansy Row', placeId: 'p', lat: 1, lng: 2 },
    0,
  );
  expect(applyEdit(pinned, { addressText: '12 Tansy Row', notes: 'Dog' }, 1)).toMatchObject({
    lat: 1,
    placeId: 'p',
  });
  expect(applyEdit(pinned, { addressText: 'The barn' }, 1)).toMatchObject({
    lat: null,
    lng: null,
    placeId: null,
  });
});

test('moving a job to another day ends the drive to it', () => {
  const driving = applyAction(applyEdit(blankJob('a', 0), WINDOW, 0), 'start', 1);
  expect(applyEdit(driving, { windowEnd: '12:00' }, 2).status).toBe('en_route');
  expect(applyEdit(driving, { scheduledDate: '2027-03-11' }, 2).status).toBe('scheduled');
});
