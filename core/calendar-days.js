// Days are plain `YYYY-MM-DD` and times plain `HH:MM`, so no device's zone can shift them.
import { dateFormat } from './intl-cache.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const WALL_CLOCK = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

function wallClock(now, timeZone) {
  const parts = dateFormat('en-US', { ...WALL_CLOCK, timeZone }).formatToParts(now);
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

export function dayIn(now, timeZone) {
  const { year, month, day } = wallClock(now, timeZone);
  return `${year}-${month}-${day}`;
}

export const monthIn = (now, timeZone) => dayIn(now, timeZone).slice(0, 7);

export function minuteOfDay(now, timeZone) {
  const { hour, minute } = wallClock(now, timeZone);
  return Number(hour) * 60 + Number(minute);
}

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);

export const daysFrom = (day, count) =>
  Array.from({ length: count }, (_, index) => addDays(day, index));

export const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Minutes past midnight as `HH:MM`; 25 hours reads as 01:00. */
export const toTime = (minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
