import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toMinutes, toTime } from './calendar-days.js';
import {
  daysToOffer,
  firstDayWithRoom,
  freeWindows,
  isPast,
  overlappingJobs,
  startWindowAt,
  startWindowNow,
} from './scheduling.js';

const TODAY = '2027-03-09';
const TOMORROW = '2027-03-10';
const MORNING = { today: TODAY, nowMinute: 7 * 60 };
const REQUEST = { id: 'request', preferredDays: [], scheduledDate: null };

const booked = (windowStart, windowEnd, more) => ({
  id: windowStart + windowEnd,
  status: 'scheduled',
  windowStart,
  windowEnd,
  ...more,
});

const suggest = (dayJobs, more) =>
  freeWindows({ job: REQUEST, day: TOMORROW, dayJobs, clock: MORNING, ...more }).map(
    ({ windowStart, windowEnd }) => `${windowStart}-${windowEnd}`,
  );

const anyJob = fc
  .tuple(fc.integer({ min: 0, max: 1200 }), fc.integer({ min: 1, max: 239 }), fc.uuid())
  .map(([start, length, id]) => booked(toTime(start), toTime(start + length), { id }));

const minutesOf = ({ windowStart, windowEnd }) =>
  Array.from(
    { length: toMinutes(windowEnd) - toMinutes(windowStart) },
    (_, index) => toMinutes(windowStart) + index,
  );

describe('free windows', () => {
  test('fill the gaps, starting straight after a job', () => {
    expect(suggest([booked('08:00', '10:20'), booked('13:00', '16:00')])).toEqual([
      '10:30-12:30',
      '11:00-13:00',
      '16:00-18:00',
    ]);
  });

  test('shrink to an hour on a busy day, and run out on a full one', () => {
    expect(suggest([booked('08:00', '12:00'), booked('13:00', '18:00')])).toEqual(['12:00-13:00']);
    expect(suggest([booked('07:00', '19:00')])).toEqual([]);
  });

  test('keep the length of a job that moves, which does not block itself', () => {
    const job = booked('08:00', '17:00');
    expect(suggest([job], { job })).toEqual(['08:00-17:00', '09:00-18:00']);
  });

  test('take the time of a job that was finished early', () => {
    expect(suggest([booked('08:00', '18:00', { status: 'completed' })])[0]).toBe('08:00-10:00');
  });

  test('are never taken, past or out of order', () => {
    const days = fc.constantFrom('2027-03-08', TODAY, TOMORROW);
    const minutes = fc.integer({ min: 0, max: 1439 });
    fc.assert(
      fc.property(fc.array(anyJob, { maxLength: 6 }), days, minutes, (dayJobs, day, nowMinute) => {
        const clock = { today: TODAY, nowMinute };
        const windows = freeWindows({ job: REQUEST, day, dayJobs, clock });
        const taken = new Set(dayJobs.flatMap(minutesOf));
        const starts = windows.map(({ windowStart }) => windowStart);

        expect(windows.flatMap(minutesOf).filter((minute) => taken.has(minute))).toEqual([]);
        expect(starts).toEqual([...new Set(starts)].sort());
        expect(starts.filter((start) => day + start < TODAY + toTime(nowMinute))).toEqual([]);
      }),
      { seed: 4 },
    );
  });

  test('are found whenever a whole working hour is free', () => {
    fc.assert(
      fc.property(fc.array(anyJob, { maxLength: 8 }), fc.nat(9), (jobs, hour) => {
        const free = booked(toTime((8 + hour) * 60), toTime((9 + hour) * 60));
        const blocking = overlappingJobs(jobs, free);
        expect(suggest(jobs.filter((job) => !blocking.includes(job)))).not.toEqual([]);
      }),
      { seed: 5 },
    );
  });
});

test('two jobs overlap exactly when they share a minute', () => {
  fc.assert(
    fc.property(anyJob, anyJob, (one, other) => {
      fc.pre(one.id !== other.id);
      const sharesMinute = minutesOf(one).some((minute) => minutesOf(other).includes(minute));
      expect(overlappingJobs([other], one).length > 0).toBe(sharesMinute);
    }),
    { seed: 6 },
  );
  expect(overlappingJobs([booked('09:00', '11:00')], booked('11:00', '12:00'))).toEqual([]);
});

test('a window that starts later keeps its length and stops at midnight', () => {
  expect(startWindowAt(booked('09:00', '09:45'), '14:30').windowEnd).toBe('15:15');
  expect(startWindowAt({ windowStart: null, windowEnd: null }, '14:30').windowEnd).toBe('16:30');
  expect(startWindowAt(booked('09:00', '11:00'), '23:00').windowEnd).toBe('23:59');
});

test('a window is past once it has closed', () => {
  const noon = { today: TODAY, nowMinute: 720 };
  expect(isPast({ scheduledDate: TODAY, windowEnd: '12:00' }, noon)).toBe(true);
  expect(isPast({ scheduledDate: TODAY, windowEnd: '12:01' }, noon)).toBe(false);
  expect(isPast({ scheduledDate: TODAY, windowStart: '13:00', windowEnd: '08:30' }, noon)).toBe(
    false,
  );
  expect(isPast({ scheduledDate: '2027-03-08', windowEnd: null }, noon)).toBe(true);
});

test('the customer’s days come first, without those that have passed', () => {
  const job = { ...REQUEST, preferredDays: ['2027-04-02', '2027-03-08', '2027-03-11'] };
  const days = daysToOffer(job, TODAY);
  expect(days.slice(0, 5)).toEqual(['2027-03-11', '2027-04-02', TODAY, TOMORROW, '2027-03-12']);
  expect(daysToOffer({ ...REQUEST, scheduledDate: '2027-06-01' }, TODAY)).toContain('2027-06-01');
});

test('the suggested day skips an evening and a full day', () => {
  const days = [TODAY, TOMORROW, '2027-03-11'];
  const loads = [{ date: TOMORROW, count: 5, minutes: 600 }];
  expect(firstDayWithRoom(days, loads, MORNING)).toBe(TODAY);
  expect(firstDayWithRoom(days, loads, { today: TODAY, nowMinute: 17 * 60 })).toBe('2027-03-11');
});

test('a window that starts now keeps its length, and stays inside the day', () => {
  const window = { windowStart: '09:00', windowEnd: '10:30' };
  expect(startWindowNow(window, 15 * 60 + 29)).toEqual({
    windowStart: '15:15',
    windowEnd: '16:45',
  });
  expect(startWindowNow(window, 24 * 60 - 1)).toEqual({ windowStart: '23:45', windowEnd: '23:59' });
});
