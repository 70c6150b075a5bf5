import { DAY, MINUTE, toTime } from '@core/calendar-days';

// A forecast to the minute would promise more than it knows.
const ROUND_TO_MINUTES = 5;

export function finishText(minute, t, format) {
  const rounded = Math.ceil(minute / ROUND_TO_MINUTES) * ROUND_TO_MINUTES;
  return rounded < DAY / MINUTE
    ? t('today:finish', { time: format.time(toTime(rounded)) })
    : t('today:finishTomorrow');
}
