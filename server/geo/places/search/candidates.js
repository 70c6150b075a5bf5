import { cellsAround } from '../grid.js';
import { isKnown } from './terms.js';

const PAGE = 24;
const LONGEST_INDEXED_START = 5;

const anyOf = (phrases) => `(${phrases.join(' OR ')})`;

// Indexed words hold only letters, marks and digits, so none needs escaping.
function phrasesOf({ words, starts, isType }) {
  // Expanding "strasse*" would read a third of the index to add nothing.
  const useful = [...starts.keys()].filter(
    (start) => !(isType && start.length > LONGEST_INDEXED_START && words.has(start)),
  );
  const whole = [...words.keys()].filter((word) => !useful.some((start) => word.startsWith(start)));
  return [...whole.map((word) => `"${word}"`), ...useful.map((start) => `"${start}"*`)];
}

/** Every term in the name or the area, and some telling one in the name. */
function matchAll(terms) {
  const telling = terms.filter(({ isType }) => !isType);
  if (terms.length === 1) return `name:${anyOf(phrasesOf(terms[0]))}`;
  if (telling.length === 1) {
    return terms
      .map((term) => `${term.isType ? '{name area}' : 'name'}:${anyOf(phrasesOf(term))}`)
      .join(' AND ');
  }
  const each = terms.map((term) => `{name area}:${anyOf(phrasesOf(term))}`);
  return each.join(' AND ');
}

/** Finds the names worth scoring. However common the words, it reads only a few short pages. */
export function openCandidates(db) {
  const page = db.prepare(`select rowid from search where search match ? limit ${PAGE}`).pluck();
  const load = db.prepare(
    'select places.*, words from names join places on places.id = place where names.id = ?',
  );

  /** Closes in on `near` until a page holds all that is there. */
  function closeIn(match, near) {
    let [wider, ids] = [[], page.all(match)];
    for (const cells of near ? cellsAround(near) : []) {
      if (ids.length < PAGE) break;
      [wider, ids] = [ids, page.all(`${match} AND cells:${anyOf(cells)}`)];
    }
    return [...ids, ...wider];
  }

  return function findCandidates(terms, { houseValue, near }) {
    const needed = terms.some(({ isOptional }) => !isOptional)
      ? terms.filter(({ isOptional }) => !isOptional)
      : terms;
    if (needed.length === 0 || !needed.every(isKnown)) return [];
    const match = matchAll(needed);
    const ids = closeIn(match, near);
    if (ids.length >= PAGE && houseValue >= 0) {
      ids.push(...closeIn(`${match} AND numbers:${houseValue}`, near));
    }
    return [...new Set(ids)].map((id) => load.get(id));
  };
}
