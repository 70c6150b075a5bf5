import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** The day that opens the week in the phone's locale, from 0 for Sunday. Some browsers do not say. */
export function firstWeekday() {
  const [calendar] = getCalendars();
  return calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY;
}
