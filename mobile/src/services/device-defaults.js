import { getCalendars, getLocales } from 'expo-localization';
import { BUSINESS_DEFAULTS, businessChanges } from '@core/schemas/business';
import { i18n } from './i18n';

/** What a new business starts with: the phone's own settings, where the server would accept them. */
export function newBusinessDefaults() {
  const guesses = {
    language: i18n.language,
    country: getLocales()[0]?.regionCode,
    timeZone: getCalendars()[0]?.timeZone,
  };
  const usable = Object.entries(guesses).filter(
    ([field, value]) => value && businessChanges.shape[field].safeParse(value).success,
  );
  return { ...BUSINESS_DEFAULTS, name: '', ...Object.fromEntries(usable) };
}
