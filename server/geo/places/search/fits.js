// A fit is a place that matches the query: `{place, match, choices, cost}`.
import { metresBetween } from '#core/distance.js';
import { numberKey, spanOf } from '../house-numbers.js';
import { isStreetSign } from '../lexicon.js';
import { KIND } from '../schema.js';
import { isUnspaced } from '../words.js';
import { openCandidates } from './candidates.js';
import { choicesAt } from './choices.js';
import { COST } from './costs.js';
import { matchPlace } from './match.js';
import { createTermMaker, isKnown } from './terms.js';
import { openVocabulary } from './vocabulary.js';

// However odd the query, each pass stops after this many index searches.
const LOOKUPS_A_PASS = 10;
const LOCAL_METRES = 15_000;
const POSTCODE_LIKE = /^(?=.*\d).{3}/;

/** Terms to search by when some words may be foreign to the map, most complete first. */
function* subsetsOf(terms, number, tokens) {
  const mayOpen = ({ index, afterComma, word }) =>
    index === 0 || afterComma || index === number?.from || isUnspaced(word);
  const wanted = terms.filter(
    (term) =>
      term.isBeside || (isKnown(term) && !term.isType && !POSTCODE_LIKE.test(term.token.word)),
  );
  const seen = new Set(['']);
  for (let length = tokens.length; length > 0; length--) {
    for (const { index: from } of tokens.slice(0, tokens.length - length + 1).filter(mayOpen)) {
      if (number && (from > number.from || from + length < number.to)) continue;
      const subset = wanted.filter(
        ({ token }) => token.index >= from && token.index < from + length,
      );
      const key = subset.map(({ token }) => token.index).join();
      if (!seen.has(key)) yield subset;
      seen.add(key);
    }
  }
}

/**
 * Gives `findFits(query, {near, typedArea})`. It searches strictly, then with typos, then setting
 * words aside, and stops once it has a fit that the next pass could not beat.
 */
export function openFits(db, houses) {
  const vocabulary = openVocabulary(db);
  const findCandidates = openCandidates(db);

  return function findFits(query, { near, typedArea }) {
    const { termsFor, withJoinedPair } = createTermMaker(vocabulary, query);
    const numbers = [...query.numbers, null];
    const fits = new Map();
    const hasFitUnder = (limit) => [...fits.values()].some(({ cost }) => cost < limit);

    function consider(place, number, terms) {
      const match = matchPlace(place, terms, number, query);
      if (!match) return;
      const hasLead = match.before.length > 0;
      const hasStreet = number || hasLead || match.after.some(isStreetSign);
      if (place.kind !== KIND.street && hasStreet) return;
      // In "7 Kiln Meadow, Oakhurst" the last word is the town, not Oakhurst Road.
      if (hasLead && typedArea()?.includes(match.nameAt)) return;
      const choices = choicesAt({ place, match, number }, query, houses);
      const cost = Math.min(...choices.map((choice) => choice.cost));
      if (cost < (fits.get(place.id)?.cost ?? Infinity)) {
        fits.set(place.id, { place, match, choices, cost });
      }
    }

    function runPass(readings, around) {
      let lookups = 0;
      for (const { number, terms, searchBy = terms } of readings) {
        if (!searchBy.every((term) => isKnown(term) || term.isOptional)) continue;
        const houseValue = number ? spanOf(numberKey(number.text)).low : -1;
        for (const place of findCandidates(searchBy, { houseValue, near: around })) {
          consider(place, number, terms);
        }
        if (++lookups === LOOKUPS_A_PASS) return;
      }
    }

    const readingsOf = (isLoose) =>
      numbers.map((number) => ({ number, terms: termsFor(number, { isLoose }) }));

    function* withJoinedPairs(readings) {
      yield* readings;
      const mayCorrect = fits.size === 0;
      for (const { number, terms } of readings) {
        for (const joined of withJoinedPair(terms, { mayCorrect })) yield { number, terms: joined };
      }
    }

    function* withWordsSetAside(readings) {
      for (const { number, terms } of readings) {
        const known = fits.size;
        for (const searchBy of subsetsOf(terms, number, query.tokens)) {
          yield { number, terms, searchBy };
          if (fits.size > known) break;
        }
      }
    }

    // The very street that was typed, where it was expected, only lacks the number.
    const isPinnedDown = ({ place, match }) =>
      !match.isGuess && (match.namesArea || (near && metresBetween(near, place) < LOCAL_METRES));

    runPass(readingsOf(false), near);
    if (!hasFitUnder(COST.missingNumber) && ![...fits.values()].some(isPinnedDown)) {
      const loose = readingsOf(true);
      runPass(withJoinedPairs(loose), near);
      if (!hasFitUnder(COST.typo + COST.unfinished + COST.untypedEnd)) {
        runPass(withWordsSetAside(loose), typedArea()?.places[0] ?? near);
      }
    }
    return [...fits.values()];
  };
}
