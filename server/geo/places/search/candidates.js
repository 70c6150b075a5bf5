import { cellsAround } from '../grid.js';
import { isKnown } from './terms.js';

const PAGE = 24;

const anyOf = (phrases) => `(${phrases.join(' OR ')})`;

// Indexed words hold only letters, marks and digits, so none needs escaping.
function phrasesOf({ words, starts }) {
  const begun = [...starts.keys()];
  const whole = [...words.keys()].filter((word) => !begun.some((start) => word.startsWith(start)));
  return [...whole.map((word) => `"${word}"`), ...begun.map((start) => `"${start}"*`)];
}

/** Every term, in the name or the area. If only one is more than a "Road", it is in the name. */
function matchAll(terms) {
  const telling = terms.filter(({ isType }) => !isType);
  const isInName = (term) => terms.length === 1 || (telling.length === 1 && term === telling[0]);
  return terms
    .map((term) => `${isInName(term) ? 'name' : '{name area}'}:${anyOf(phrasesOf(term))}`)
    .join(' AND ');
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
    return [...ids, ...wider.slice(0, PAGE / 2)];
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
