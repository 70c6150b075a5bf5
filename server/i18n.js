import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import Negotiator from 'negotiator';
import { firstKnownLanguage, LANGUAGE_CODES } from '#core/languages.js';

const LOCALES = new URL('../core/locales/', import.meta.url);

function readLanguage(language) {
  const folder = new URL(`${language}/`, LOCALES);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      basename(file, '.json'),
      JSON.parse(readFileSync(new URL(file, folder), 'utf8')),
    ]),
  );
}

const i18n = createInstance({
  resources: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, readLanguage(code)])),
  fallbackLng: 'en',
  initAsync: false,
  // Templates escape what they print; emails and messages are plain text.
  interpolation: { escapeValue: false },
});
i18n.init();

export const translator = (language) => i18n.getFixedT(language);

/** A whole namespace, for a page's script. */
export const catalogue = (language, namespace) => i18n.getResourceBundle(language, namespace);

/** The reader's first language that we have; else `fallback`, such as the business's. */
export const languageOf = (request, fallback = 'en') =>
  firstKnownLanguage(new Negotiator(request).languages()) ?? fallback;
