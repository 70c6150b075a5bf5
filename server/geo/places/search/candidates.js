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
  const hasNumber = db
    .prepare('select 1 from names join houses using (place) where names.id = ? and low = ?')
    .pluck();

  /** Closes in on `near` until a page, `nearest`, holds all that is there. `crowded` is the last that did not. */
  function closeIn(match, near) {
    const circles = near
      ? cellsAround(near).map((cells) => `${match} AND cells:${anyOf(cells)}`)
      : [];
    let [wider, crowded] = [[], null];
    for (const circle of [match, ...circles]) {
      const ids = page.all(circle);
      if (ids.length < PAGE) return { nearest: ids, wider: wider.slice(0, PAGE / 2), crowded };
      [wider, crowded] = [ids, circle];
    }
    return { nearest: [], wider, crowded };
  }

  return function findCandidates(terms, { houseValue, near }) {
    const needed = terms.some(({ isOptional }) => !isOptional)
      ? terms.filter(({ isOptional }) => !isOptional)
      : terms;
    if (needed.length === 0 || !needed.every(isKnown)) return [];
    const match = matchAll(needed);
    const { nearest, wider, crowded } = closeIn(match, near);
    const ids = [...nearest, ...wider];
    if (crowded && houseValue >= 0 && !nearest.some((id) => hasNumber.get(id, houseValue))) {
      // Too many streets fit and none of the nearest will do, so ask for those that have the number: nearby, or else anywhere.
      const withNumber = (circle) => page.all(`${circle} AND numbers:${houseValue}`);
      const nearby = withNumber(crowded);
      ids.push(...(nearby.length > 0 || crowded === match ? nearby : withNumber(match)));
    }
    return [...new Set(ids)].map((id) => load.get(id));
  };
}
