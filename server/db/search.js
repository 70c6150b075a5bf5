import { sql } from 'kysely';
import { foldForSearch } from '#core/text.js';

const MAX_WORDS = 8;
const LOOKS_LIKE_PHONE = /^[+(\d][\d\s().-]{4,}$/;

const digitsOf = (text) => text.replace(/\D/g, '');

/** The `searchText` column of a row with this phone and these texts. Müller is also Mueller. */
export function searchTextOf(phone, ...texts) {
  const words = [phone, ...texts].join(' ').split(/\s+/).filter(Boolean);
  const spelledOut = words
    .filter((word) => /[äöü]/i.test(word))
    .map((word) => word.replace(/[äöü]/gi, '$&e'));
  return foldForSearch([...words, ...spelledOut].join(' '));
}

/** A condition: `searchText` holds every word typed. */
export function matchesSearch(typed) {
  const text = foldForSearch(typed).trim();
  // Stored phones are international, so a typed trunk or exit prefix would not match.
  const words = LOOKS_LIKE_PHONE.test(text)
    ? [digitsOf(text).replace(/^0+/, '')]
    : text.split(/\s+/);
  const tests = words
    .slice(0, MAX_WORDS)
    .map((word) => sql`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql.join(tests, sql` and `);
}
