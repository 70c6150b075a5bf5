import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { firstKnownLanguage } from '@core/languages';
import { catalogueFiles } from './catalogue-files';

const FALLBACK = 'en';

export const i18n = createInstance();

/** The first of the phone's languages that the app speaks. */
export const deviceLanguage = () =>
  firstKnownLanguage(getLocales().map((locale) => locale.languageTag)) ?? FALLBACK;

export function loadLanguage(language) {
  for (const file of catalogueFiles.keys()) {
    const [, fileLanguage, namespace] = file.match(/([^/]+)\/([^/]+)\.json$/);
    if (fileLanguage === language && !i18n.hasResourceBundle(language, namespace)) {
      i18n.addResourceBundle(language, namespace, catalogueFiles(file));
    }
  }
}

/** A `t` in another language than the app's, for messages to customers. */
export function translatorFor(language) {
  loadLanguage(language);
  return i18n.getFixedT(language);
}

i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: FALLBACK,
  resources: {},
  defaultNS: 'common',
  ns: ['common'],
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});
loadLanguage(FALLBACK);
loadLanguage(i18n.language);
