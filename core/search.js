// Finding jobs and customers: the server's index and the app's stored jobs follow the same rule.
import { foldForSearch } from './text.js';

const MAX_WORDS = 8;
const LOOKS_LIKE_PHONE = /^[+(\d][\d\s().-]{4,}$/;

/** The text that a search looks in. Müller is also Mueller. */
export function searchTextOf(...texts) {
  const words = texts.join(' ').split(/\s+/).filter(Boolean);
  const spelledOut = words
    .filter((word) => /[äöü]/i.test(word))
    .map((word) => word.replace(/[äöü]/gi, '$&e'));
  return foldForSearch([...words, ...spelledOut].join(' '));
}

export const jobSearchText = ({ customer, unit, addressText, request, notes }) =>
  searchTextOf(customer.phone, customer.name, unit, addressText, request, notes);

/** What that text must hold, every one, to match. */
export function wordsToFind(typed) {
  const text = foldForSearch(typed).trim();
  // Stored phones are international, so a typed trunk or exit prefix would not match.
  if (LOOKS_LIKE_PHONE.test(text)) return [text.replace(/\D/g, '').replace(/^0+/, '')];
  return text.split(/\s+/).slice(0, MAX_WORDS);
}
