import { dateFormat } from './intl-cache.js';

/** Each language under its own name, so that a reader can find theirs in any other. */
export const LANGUAGES = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  ro: 'Română',
  sv: 'Svenska',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  ja: '日本語',
  zh: '中文',
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

export const isRightToLeft = (language) => language === 'ar';

/** The first of a reader's tags, such as `pt-BR`, that we have a catalogue for. */
export const firstKnownLanguage = (tags) =>
  tags.map((tag) => tag.toLowerCase().split('-')[0]).find((code) => LANGUAGE_CODES.includes(code));

/** The country decides conventions that the language leaves open, such as 14:00 or 2:00 PM. */
export function localeOf(language, country) {
  const locale = country ? `${language}-${country}` : language;
  if (language !== 'en' || !country) return locale;
  // English would otherwise be American in every country that has no English of its own.
  return dateFormat(locale, {}).resolvedOptions().locale === 'en' ? 'en-GB' : locale;
}
