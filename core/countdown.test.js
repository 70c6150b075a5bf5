import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { STALE_AFTER_MS, clockOffset, countdown } from './countdown.js';

const FIX_AT = Date.parse('2027-03-10T09:00:00Z');
const at = new Date(FIX_AT).toISOString();
const trip = (etaSeconds) => ({
  position: { lat: 51.49, lng: -0.1, lastFixAt: at },
  etaSeconds,
  etaUpdatedAt: etaSeconds === null ? null : at,
});

describe('countdown', () => {
  test.each([
    [420, 0, 7],
    [421, 0, 8],
    [420, 59, 7],
    [420, 60, 6],
    [0, 0, 1],
    [30, 100, 1],
  ])('an ETA of %i s shows, %i s later, %i min', (etaSeconds, later, minutes) => {
    expect(countdown(trip(etaSeconds), FIX_AT + later * 1000).minutes).toBe(minutes);
  });

  test('has no minutes before the first fix, or without a route', () => {
    expect(countdown({ ...trip(null), position: null }, FIX_AT).phase).toBe('waiting');
    expect(countdown(trip(null), FIX_AT)).toMatchObject({ phase: 'noEta', minutes: null });
  });

  test('field case 6: a van that has gone quiet has no minutes after 2 minutes', () => {
    expect(countdown(trip(900), FIX_AT + STALE_AFTER_MS).phase).toBe('counting');
    expect(countdown(trip(900), FIX_AT + STALE_AFTER_MS + 1).phase).toBe('stale');
    expect(countdown(trip(900), FIX_AT + 16 * 60_000).minutes).toBeNull();
  });

  test('field case 3: a wrong device clock cancels out', () => {
    const deviceNow = FIX_AT + 6 * 60_000;
    const now = deviceNow + clockOffset(new Date(FIX_AT + 5000).toISOString(), deviceNow);
    expect(countdown(trip(420), now)).toEqual({
      phase: 'counting',
      minutes: 7,
      arrivesAt: FIX_AT + 420_000,
    });
  });

  test('between pings the minutes never rise, and never fall below 1', () => {
    const age = fc.integer({ min: -60_000, max: STALE_AFTER_MS });
    fc.assert(
      fc.property(fc.nat(20_000), age, age, (etaSeconds, a, b) => {
        const earlier = countdown(trip(etaSeconds), FIX_AT + Math.min(a, b)).minutes;
        const later = countdown(trip(etaSeconds), FIX_AT + Math.max(a, b)).minutes;
        return later >= 1 && later <= earlier && earlier <= Math.max(1, Math.ceil(etaSeconds / 60));
      }),
      { seed: 7 },
    );
  });
});
