// Months and weeks of plain days. Each is read and written in one zone, so that zone does not matter.
import { addMonths as monthsLater } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { daysFrom } from './calendar-days.js';

const toDay = (date) => formatISO(date, { representation: 'date' });

export const monthStart = (day) => `${day.slice(0, 7)}-01`;

/** The first day of the month `count` months from `day`'s. */
export const addMonths = (day, count) => toDay(monthsLater(parseISO(monthStart(day)), count));

/** The seven days around `day`. `firstWeekday` is 0 for Sunday. */
export const weekOf = (day, firstWeekday) =>
  daysFrom(toDay(startOfWeek(parseISO(day), { weekStartsOn: firstWeekday })), 7);
