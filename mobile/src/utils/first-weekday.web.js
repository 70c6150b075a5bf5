const MONDAY = 1;

/** In a browser expo-localization never knows it. Intl does, except in Firefox; its Sunday is 7. */
export function firstWeekday() {
  const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7;
}
