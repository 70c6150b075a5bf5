import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../calendar-days.js';
import { hasArrived } from './arrival.js';
import { advance, keepEta, NO_PROGRESS } from './progress.js';
import { isReminderDue } from './reminder.js';

const T0 = Date.parse('2027-03-10T09:00:00Z');
const DOOR = { lat: 51.5, lng: -0.1 };

/** Each ping is `[metres from the door, server seconds, phone seconds, accuracy]`. Gives the progress after each. */
function replay(pings, trip = { destination: DOOR }) {
  let progress = NO_PROGRESS;
  return pings.map(([metres, now, at = now, accuracyM = 10]) => {
    const ping = {
      lat: DOOR.lat + metres / 111_195,
      lng: DOOR.lng,
      accuracyM,
      at: T0 + at * SECOND,
    };
    return (progress = advance(progress, ping, trip, T0 + now * SECOND).progress);
  });
}

const arrivalIndex = (pings, trip) =>
  replay(pings, trip).findIndex(({ dwellMs }) => hasArrived(dwellMs));
const parked = (seconds, accuracyM) => seconds.map((second) => [44, second, second, accuracyM]);

describe('arrival', () => {
  test('takes 30 s within 100 m, and no less', () => {
    expect(arrivalIndex(parked([0, 10, 20, 29, 30]))).toBe(4);
    expect(arrivalIndex([0, 10, 20, 30, 40].map((second) => [105, second]))).toBe(-1);
  });

  test('starts again when the van leaves', () => {
    expect(arrivalIndex([...parked([0, 10, 20]), [150, 30], ...parked([40, 50, 60, 70])])).toBe(7);
  });

  test('never comes from driving past, at any pace of pings and with any change of clock', () => {
    const drives = fc.oneof(
      fc.record({
        metres: fc.integer({ min: 70, max: 280 }),
        server: fc.constant(10),
        phone: fc.constant(10),
      }),
      fc.record({
        metres: fc.integer({ min: 20, max: 280 }),
        server: fc.constant(0.002),
        phone: fc.constantFrom(10, 0.002),
      }),
    );
    fc.assert(
      fc.property(
        drives,
        fc.nat(25),
        fc.integer({ min: -3600, max: 3600 }),
        ({ metres, server, phone }, changeAt, change) => {
          const pings = Array.from({ length: 25 }, (_, index) => [
            (index - 12) * metres,
            index * server,
            index * phone + (index >= changeAt ? change : 0),
          ]);
          expect(arrivalIndex(pings)).toBe(-1);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test('does not come from passing the door twice, with no signal in between', () => {
    expect(
      arrivalIndex([
        [-60, 0],
        [60, 300],
      ]),
    ).toBe(-1);
  });

  test('counts a batch of fixes from a parked van, but not a clock that leaps', () => {
    expect(arrivalIndex([0, 10, 20, 30].map((at) => [44, 0, at]))).toBe(3);
    expect(
      arrivalIndex([
        [44, 0, 0],
        [44, 10, 3610],
      ]),
    ).toBe(-1);
  });

  test('counts from the first of the fixes that outvoted a jump', () => {
    expect(arrivalIndex([[-9000, 0], ...parked([10, 20, 30, 40])])).toBe(4);
  });

  test('needs exact fixes and an exact pin', () => {
    const seconds = Array.from({ length: 30 }, (_, index) => index * 10);
    expect(arrivalIndex(parked(seconds, 150))).toBe(-1);
    expect(arrivalIndex(parked(seconds, 1400))).toBe(-1);
    expect(arrivalIndex(parked(seconds), { destination: DOOR, approximate: true })).toBe(-1);
    expect(arrivalIndex(parked(seconds), { destination: null })).toBe(-1);
  });
});

describe('the reminder', () => {
  const trip = { destination: DOOR, reminderMinutes: 5, reminderSentAt: null };
  const [onTheWay] = replay([[-2000, 0]]);
  const withEta = (progress, seconds, isKept = false) => ({
    ...progress,
    eta: { seconds, at: T0, isKept },
  });

  test('is due at the chosen minutes, once', () => {
    expect(isReminderDue(trip, withEta(onTheWay, 301), T0)).toBe(false);
    expect(isReminderDue(trip, withEta(onTheWay, 300), T0)).toBe(true);
    expect(isReminderDue({ ...trip, reminderSentAt: T0 }, withEta(onTheWay, 60), T0)).toBe(false);
  });

  test('never comes from a missing, kept or stale ETA', () => {
    expect(isReminderDue(trip, onTheWay, T0)).toBe(false);
    expect(isReminderDue(trip, withEta(onTheWay, 60, true), T0)).toBe(false);
    expect(isReminderDue(trip, withEta(onTheWay, 60), T0 + 3 * MINUTE)).toBe(false);
  });

  test('waits for a second fix when the first is at the door', () => {
    const dues = replay(parked([0, 10])).map((progress) =>
      isReminderDue(trip, withEta(progress, 5), T0),
    );
    expect(dues).toEqual([false, true]);
  });
});

test('a kept ETA is dropped once it has run out', () => {
  const eta = { seconds: 120, at: T0, isKept: false };
  expect(keepEta(eta, { at: T0 + MINUTE })).toEqual({ ...eta, isKept: true });
  expect(keepEta(eta, { at: T0 + HOUR })).toBeNull();
});
