import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../calendar-days.js';
import { admitPing, NO_TRACK } from './track.js';

const T0 = Date.parse('2027-03-10T09:00:00Z');
const north = (metres) => ({ lat: 51.45 + metres / 111_195, lng: -0.1 });

/** `send(metres north, server ms after T0, fields)`; `at` and `sentAt` are ms after T0 too. */
function newPhone() {
  const phone = { track: NO_TRACK };
  const stamp = (ms) => (ms == null ? ms : new Date(T0 + ms).toISOString());
  phone.send = (metres, now, { at = now, sentAt, ...fields } = {}) => {
    const ping = {
      ...north(metres),
      accuracyM: 10,
      at: stamp(at),
      sentAt: stamp(sentAt),
      ...fields,
    };
    const { track, refused } = admitPing(phone.track, ping, T0 + now);
    // Stored between pings, as it is across a restart.
    phone.track = JSON.parse(JSON.stringify(track));
    return refused;
  };
  phone.fixTime = () => phone.track.fix.at - T0;
  return phone;
}

const anySkew = fc.integer({ min: -DAY, max: DAY });
const anySteps = fc.array(fc.integer({ min: 0, max: 280 }), { minLength: 8, maxLength: 30 });

describe('places', () => {
  test.each([
    [0, 0],
    [91, 10],
    [51, 181],
    [-180, -180],
    [90, 0],
    [null, null],
    [0.00001, -0.00001],
  ])('%s, %s is no place', (lat, lng) => {
    expect(newPhone().send(0, 0, { lat, lng })).toBe('nowhere');
  });

  test.each([null, undefined, -1, 0])(
    'accuracy and speed of %s are unknown, not faults',
    (unknown) => {
      const phone = newPhone();
      expect(phone.send(0, 0, { accuracyM: unknown, speedMps: unknown })).toBeNull();
      expect(phone.track.fix.accuracyM).toBeNull();
    },
  );

  test('a jump is ignored, also when it is sent again and again', () => {
    const phone = newPhone();
    phone.send(0, 0);
    const answers = [10, 11, 12].map((second) =>
      phone.send(5500, second * SECOND, { at: 10 * SECOND }),
    );
    expect(answers).toEqual(['jump', 'duplicate', 'duplicate']);
    expect(phone.send(220, 20 * SECOND)).toBeNull();
  });

  test('three fixes that agree outvote a bad first one; three that scatter do not', () => {
    const sendAll = (places) => {
      const phone = newPhone();
      return places.map((metres, index) => phone.send(metres, index * 10 * SECOND));
    };
    expect(sendAll([90_000, 0, 100, 200, 300])).toEqual([null, 'jump', 'jump', null, null]);
    expect(sendAll([0, 9000, 30_000, 60_000])).toEqual([null, 'jump', 'jump', 'jump']);
  });

  test('a van may be far away after a long silence, and may cross the date line', () => {
    const phone = newPhone();
    phone.send(0, 0);
    expect(phone.send(15_000, 10 * MINUTE)).toBeNull();

    const inFiji = newPhone();
    inFiji.send(0, 0, { lat: -16.8, lng: 179.9995 });
    expect(inFiji.send(0, 10 * SECOND, { lat: -16.8, lng: -179.9995 })).toBeNull();
  });

  test('a phone with only coarse fixes is shown before it looks stale, and an exact fix wins at once', () => {
    const phone = newPhone();
    const coarse = (second) => phone.send(0, second * SECOND, { accuracyM: 1400 });
    expect([0, 40, 80, 90, 100].map(coarse)).toEqual(['coarse', 'coarse', 'coarse', null, null]);
    expect(phone.send(4000, 101 * SECOND)).toBeNull();
    expect(coarse(110)).toBe('coarse');
  });
});

describe('clocks', () => {
  test('with any wrong clock, at any pace, every fix of a drive is live', () => {
    const paces = fc.constantFrom(
      { server: 10 * SECOND, phone: 10 * SECOND },
      { server: 3, phone: 10 * SECOND },
      { server: 2, phone: 2 },
      { server: 0, phone: 0 },
    );
    fc.assert(
      fc.property(anySkew, anySteps, paces, fc.boolean(), (skew, steps, pace, hasSentAt) => {
        const phone = newPhone();
        let metres = 0;
        steps.forEach((step, index) => {
          const [now, at] = [index * pace.server, skew + index * pace.phone];
          expect(
            phone.send((metres += step + 1), now, { at, sentAt: hasSentAt ? at : undefined }),
          ).toBeNull();
          expect(phone.fixTime()).toBe(now);
        });
      }),
      { seed: 1 },
    );
  });

  test('a clock that is changed mid-trip costs at most three fixes', () => {
    fc.assert(
      fc.property(
        anySkew,
        anySkew,
        anySteps,
        fc.constantFrom(3, 10 * SECOND),
        fc.boolean(),
        (before, after, steps, serverStep, hasSentAt) => {
          const phone = newPhone();
          let metres = 0;
          const answers = steps.map((step, index) => {
            const at = (index < 3 ? before : after) + index * 10 * SECOND;
            return phone.send((metres += step + 20), index * serverStep, {
              at,
              sentAt: hasSentAt ? at : undefined,
            });
          });
          expect(answers.slice(6).filter(Boolean)).toEqual([]);
          expect(phone.fixTime()).toBe((steps.length - 1) * serverStep);
        },
      ),
      { seed: 2 },
    );
  });

  test.each([
    ['with sentAt', HOUR, -HOUR, true],
    ['to the right time', 6 * MINUTE, 0, false],
  ])('a clock that is set back %s costs no fix', (_, before, after, hasSentAt) => {
    const phone = newPhone();
    const answers = [before, before, after, after].map((skew, index) => {
      const at = skew + index * 10 * SECOND;
      return phone.send(index * 120, index * 10 * SECOND, {
        at,
        sentAt: hasSentAt ? at : undefined,
      });
    });
    expect(answers).toEqual([null, null, null, null]);
  });

  test('a parked van stays live through a clock that is set back', () => {
    const phone = newPhone();
    phone.send(0, 0, { at: -HOUR });
    phone.send(0, 10 * SECOND, { at: -2 * HOUR });
    expect(phone.send(0, 20 * SECOND, { at: -2 * HOUR + 10 * SECOND })).toBeNull();
  });

  test('an old fix keeps its age, whatever the clock', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(-HOUR, -6 * MINUTE, 0, 6 * MINUTE, HOUR),
        fc.boolean(),
        (skew, hasSentAt) => {
          const phone = newPhone();
          phone.send(0, 0, { at: skew });
          phone.send(900, 4 * MINUTE, {
            at: skew + MINUTE,
            sentAt: hasSentAt ? skew + 4 * MINUTE : undefined,
          });
          expect(phone.fixTime()).toBe(MINUTE);
        },
      ),
      { seed: 3 },
    );
  });

  test('a fix stamped by the satellites is live, though sentAt is wrong', () => {
    const phone = newPhone();
    for (const now of [0, 10 * SECOND]) phone.send(now / 100, now, { sentAt: now + HOUR });
    expect(phone.fixTime()).toBe(10 * SECOND);
  });

  test.each([null, 'yesterday', '1970-01-01T00:00:00Z'])(
    'a ping stamped %s counts as taken now',
    (at) => {
      const { track } = admitPing(
        NO_TRACK,
        { ...north(0), at, sentAt: new Date(T0).toISOString() },
        T0,
      );
      expect(track.fix.at).toBe(T0);
    },
  );
});

describe('replays', () => {
  const sentAts = fc.constantFrom('none', 'as first sent', 'now');

  test('a backlog behind the live fix never moves the marker, in either order', () => {
    fc.assert(
      fc.property(
        anySkew,
        anySteps,
        sentAts,
        fc.boolean(),
        (skew, steps, sentAtKind, newestFirst) => {
          let metres = 0;
          const drive = steps.map((step, index) => ({
            metres: (metres += step + 20),
            at: skew + index * 10 * SECOND,
          }));
          const now = drive.at(-1).at - skew;
          const phone = newPhone();
          for (const { metres, at } of [drive[0], drive.at(-1)])
            phone.send(metres, at - skew, { at, sentAt: at });
          phone.send(metres + 30, now + SECOND, { at: skew + now + SECOND });
          const live = phone.track.fix;

          for (const { metres, at } of newestFirst ? drive.toReversed() : drive) {
            const sentAt = { 'as first sent': at, now: skew + now + 2 * SECOND }[sentAtKind];
            phone.send(metres, now + 2 * SECOND, { at, sentAt });
            expect(phone.track.fix).toEqual(live);
          }
        },
      ),
      { seed: 4 },
    );
  });

  test('whatever is sent, the fix is a real place and its time never runs back or ahead', () => {
    const number = fc.oneof(fc.double(), fc.double({ min: 51, max: 51.01 }), fc.constant(null));
    const stamp = fc.oneof(
      fc.integer({ min: T0 - HOUR, max: T0 + HOUR }),
      fc.double(),
      fc.string(),
      fc.constant(null),
    );
    const ping = fc.record({
      lat: number,
      lng: number,
      accuracyM: number,
      speedMps: number,
      at: stamp,
      sentAt: stamp,
    });
    fc.assert(
      fc.property(fc.array(ping, { maxLength: 40 }), (pings) => {
        let track = NO_TRACK;
        pings.forEach((sent, index) => {
          const now = T0 + index * 7 * SECOND;
          const earlier = track.fix?.at ?? 0;
          track = admitPing(track, sent, now).track;
          if (!track.fix) return;
          expect(Math.abs(track.fix.lat)).toBeLessThan(90);
          expect(Number.isSafeInteger(track.fix.at)).toBe(true);
          expect(track.fix.at).toBeGreaterThanOrEqual(earlier);
          expect(track.fix.at).toBeLessThanOrEqual(now);
        });
      }),
      { seed: 5 },
    );
  });
});
