// `locale` comes from languages.js `localeOf`.
import { MINUTE, toMinutes } from './calendar-days.js';
import { dateFormat } from './intl-cache.js';

const DAY_STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
};

// Day chips and the month grid are Gregorian with Western digits, as house and phone numbers are.
const PLAIN = { calendar: 'gregory', numberingSystem: 'latn' };

export const formatDay = (day, locale, style = 'short') =>
  dateFormat(locale, { ...DAY_STYLES[style], ...PLAIN, timeZone: 'UTC' }).format(Date.parse(day));

/** An instant, in epoch ms, as the time of day in a zone. */
export const formatClock = (at, locale, timeZone) =>
  dateFormat(locale, { timeStyle: 'short', ...PLAIN, timeZone }).format(at);

export const formatMoment = (at, locale, timeZone) =>
  dateFormat(locale, { dateStyle: 'medium', timeStyle: 'short', ...PLAIN, timeZone }).format(at);

export const formatTime = (time, locale) => formatClock(toMinutes(time) * MINUTE, locale, 'UTC');

export const formatWindow = (start, end, locale) =>
  `${formatTime(start, locale)}–${formatTime(end, locale)}`;

/** Keeps a name in its own order inside a sentence of either direction. */
export const isolate = (text) => `\u2068${text}\u2069`;
