import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './calendar-days.js';
import { addMonths, weekOf } from './calendar-grid.js';

test('a week holds its day and opens on the first weekday', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(6), (offset, firstWeekday) => {
      const day = addDays('2026-01-01', offset);
      const week = weekOf(day, firstWeekday);
      expect(week).toContain(day);
      expect(new Date(week[0]).getUTCDay()).toBe(firstWeekday);
    }),
    { seed: 7 },
  );
});

test('months step from a long month into a short one, and across a year', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-01');
  expect(addMonths('2027-01-31', -1)).toBe('2026-12-01');
});
