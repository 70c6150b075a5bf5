// Months and weeks of plain days.
import { addDays, daysFrom } from './calendar-days.js';

export const monthStart = (day) => `${day.slice(0, 7)}-01`;

/** The first day of the month `count` months from `day`'s. */
export function addMonths(day, count) {
  const date = new Date(monthStart(day));
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 10);
}

/** The seven days around `day`. `firstWeekday` is 0 for Sunday. */
export const weekOf = (day, firstWeekday) =>
  daysFrom(addDays(day, -((new Date(day).getUTCDay() - firstWeekday + 7) % 7)), 7);
