import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween } from './distance.js';
import {
  LONGEST_REPEAT_MS,
  PING_EVERY_METRES,
  PING_EVERY_MS,
  confirmedFix,
  isPingDue,
} from './ping-rule.js';

const METRES_A_DEGREE = 111_195;
const fixAt = (metres, at, speedMps = 0) => ({
  lat: 51.5 + metres / METRES_A_DEGREE,
  lng: -0.1,
  speedMps,
  at,
});

const drives = fc
  .array(fc.record({ ms: fc.integer({ min: 200, max: 5000 }), metres: fc.nat(80) }), {
    minLength: 1,
    maxLength: 200,
  })
  .map((steps) => {
    let [metres, at] = [0, 0];
    return steps.map((step) => fixAt((metres += step.metres), (at += step.ms)));
  });

function pingsOf(fixes) {
  const pings = [];
  for (const fix of fixes) if (isPingDue(pings.at(-1), fix)) pings.push(fix);
  return pings;
}

const isApart = (a, b) => b.at - a.at >= PING_EVERY_MS || metresBetween(a, b) >= PING_EVERY_METRES;

describe('every 10 s or 50 m', () => {
  test('a parked van pings every 10 s', () => {
    const fixes = Array.from({ length: 16 }, (_, index) => fixAt(0, index * 2000));
    expect(pingsOf(fixes).map(({ at }) => at)).toEqual([0, 10_000, 20_000, 30_000]);
  });

  test('a fast van pings after 50 m, before 10 s are up', () => {
    expect(isPingDue(fixAt(0, 0), fixAt(49, 2000))).toBe(false);
    expect(isPingDue(fixAt(0, 0), fixAt(51, 2000))).toBe(true);
  });

  test('the last ping is never 10 s or 50 m behind, and no two pings are closer than both', () => {
    const property = fc.property(drives, (fixes) => {
      const pings = pingsOf(fixes);
      for (const fix of fixes) {
        const last = pings.findLast(({ at }) => at <= fix.at);
        expect(isApart(last, fix)).toBe(false);
      }
      pings.slice(1).forEach((ping, index) => expect(isApart(pings[index], ping)).toBe(true));
    });
    fc.assert(property, { seed: 10 });
  });

  test('a clock that is set back does not silence a parked van', () => {
    const property = fc.property(fc.integer({ min: 0, max: 86_400_000 }), (setBackMs) => {
      const after = Array.from({ length: 11 }, (_, index) => fixAt(0, index * 2000 - setBackMs));
      expect(pingsOf([fixAt(0, 0), ...after]).length).toBeGreaterThan(1);
    });
    fc.assert(property, { seed: 50 });
  });
});

describe('asking a silent phone', () => {
  test('a new fix keeps its own time', () => {
    const answer = fixAt(5, 7000);
    expect(confirmedFix(fixAt(0, 0), answer, 10_000)).toBe(answer);
    expect(confirmedFix(null, answer, 10_000)).toBe(answer);
  });

  test.each([0, 0.4, null, -1])('a repeated fix with speed %s is a parked van', (speedMps) => {
    const known = fixAt(0, 0, speedMps);
    expect(confirmedFix(known, known, 10_000)).toEqual({ ...known, at: 10_000 });
  });

  test('a repeated fix never looks fresh if the van was moving, or once it is old', () => {
    const speeds = fc.double({ min: 0, max: 60, noNaN: true });
    const property = fc.property(speeds, fc.nat(3_600_000), (speedMps, now) => {
      fc.pre(speedMps >= 1 || now > LONGEST_REPEAT_MS);
      const known = fixAt(0, 0, speedMps);
      expect(confirmedFix(known, known, now)).toBeNull();
    });
    fc.assert(property, { seed: 3 });
  });
});
