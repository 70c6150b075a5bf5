import { getCalendars } from 'expo-localization';

const MONDAY = 2;

/** The day that opens the week in the phone's locale, from 0 for Sunday. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
