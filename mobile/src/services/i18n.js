import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { firstKnownLanguage } from '@core/languages';
import { bundledFiles, fetchFiles } from './catalogue-files';

const FALLBACK = 'en';

export const i18n = createInstance();

/** The first of the phone's languages that the app speaks. */
export const deviceLanguage = () =>
  firstKnownLanguage(getLocales().map((locale) => locale.languageTag)) ?? FALLBACK;

const partsOf = (file) => file.match(/([^/]+)\/([^/]+)\.json$/).slice(1);

const isMissingFrom = (language) => (file) =>
  partsOf(file)[0] === language && !i18n.hasResourceBundle(...partsOf(file));

const addCatalogue = (file, catalogue) => i18n.addResourceBundle(...partsOf(file), catalogue);

function addBundled(language) {
  for (const file of bundledFiles.keys().filter(isMissingFrom(language))) {
    addCatalogue(file, bundledFiles(file));
  }
}

export async function loadLanguage(language) {
  addBundled(language);
  for (const [file, catalogue] of await fetchFiles(isMissingFrom(language))) {
    addCatalogue(file, catalogue);
  }
}

/** A `t` in another language than the app's, for messages to customers. */
export function translatorFor(language) {
  addBundled(language);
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
addBundled(FALLBACK);
// The location task may speak before the chosen language has been restored.
addBundled(i18n.language);
