import { metresBetween } from '#core/distance.js';
import { numberKey, spanOf } from '../house-numbers.js';
import { KIND } from '../schema.js';
import { isUnspaced } from '../words.js';
import { openCandidates } from './candidates.js';
import { choicesAt } from './choices.js';
import { COST, distanceCost, smallnessCost } from './costs.js';
import { matchPlace } from './match.js';
import { parseQuery } from './query.js';
import { createTermMaker, isKnown } from './terms.js';
import { openTypedAreas } from './typed-area.js';
import { openVocabulary } from './vocabulary.js';

const MOST_CHOICES = 8;
const MOST_NAMESAKES = 2;
const COST_SPREAD = 2.4;
const SAME_AREA_METRES = 6000;
// However odd the query, each pass stops after this many index searches.
const LOOKUPS_A_PASS = 10;

/** Terms to search by when some words may be foreign to the map, most complete first. */
function* subsetsOf(terms, number, { tokens }) {
  const mayOpen = ({ index, afterComma, word }) =>
    index === 0 || afterComma || index === number?.from || isUnspaced(word);
  const isWanted = (term) =>
    term.isBeside || (isKnown(term) && !term.isType && !/^(?=.*\d).{3}/.test(term.token.word));
  const wanted = terms.filter(isWanted);
  for (let length = tokens.length; length > 0; length--) {
    for (const { index: from } of tokens.slice(0, tokens.length - length + 1).filter(mayOpen)) {
      if (number && (from > number.from || from + length < number.to)) continue;
      yield wanted.filter(({ token }) => token.index >= from && token.index < from + length);
    }
  }
}

/** Gives `search(typed, near)`, which lists choices, best first. */
export function createSearch(db, houses) {
  const vocabulary = openVocabulary(db);
  const findCandidates = openCandidates(db);
  const findTypedArea = openTypedAreas(db);

  /** Searches strictly, then with typos, then ignoring words, stopping at the first good fit. */
  function findFits(query, near) {
    const { termsFor, withJoinedPair } = createTermMaker(vocabulary, query);
    const readings = [...query.numbers, null];
    const fits = new Map();
    let lookupsLeft;

    function tryReading(number, terms, searchBy = terms) {
      if (lookupsLeft === 0 || !searchBy.every((term) => isKnown(term) || term.isOptional)) return;
      lookupsLeft -= 1;
      const houseValue = number ? spanOf(numberKey(number.text)).low : -1;
      for (const place of findCandidates(searchBy, { houseValue, near })) {
        const match = matchPlace(place, terms, number, query);
        const isAddress = number || match?.before.length > 0 || match?.after.length > 0;
        if (!match || (isAddress && place.kind !== KIND.street)) continue;
        const choices = choicesAt({ place, match, number }, query, houses);
        const cost = Math.min(...choices.map((choice) => choice.cost));
        if (!(fits.get(place.id)?.cost <= cost))
          fits.set(place.id, { place, match, choices, cost });
      }
    }

    /** Whether a fit is cheap enough that a pass whose fits cost `floor` is not worth making. */
    function isSettled(floor) {
      lookupsLeft = LOOKUPS_A_PASS;
      return [...fits.values()].some(({ cost }) => cost < floor);
    }

    isSettled(0);
    for (const number of readings) tryReading(number, termsFor(number, { isLoose: false }));
    if (isSettled(COST.missingNumber)) return fits;

    const loose = readings.map((number) => [number, termsFor(number, { isLoose: true })]);
    for (const [number, terms] of loose) tryReading(number, terms);
    for (const [number, terms] of loose) {
      for (const joined of withJoinedPair(terms)) tryReading(number, joined);
    }
    if (isSettled(COST.typo + COST.untypedEnd)) return fits;

    for (const [number, terms] of loose) {
      const tried = new Set(['']);
      const before = fits.size;
      for (const subset of subsetsOf(terms, number, query)) {
        const key = subset.map(({ token }) => token.index).join();
        if (!tried.has(key)) tryReading(number, terms, subset);
        tried.add(key);
        if (fits.size > before || lookupsLeft === 0) break;
      }
    }
    return fits;
  }

  return function search(typed, near) {
    const query = parseQuery(typed);
    const fits = [...findFits(query, near).values()];
    const placeCost = (place, weight = 1) =>
      smallnessCost(place.size) + (near ? weight * distanceCost(metresBetween(near, place)) : 0);

    const isSure = ({ match }) => !match.isGuess && match.before.length + match.after.length === 0;
    const area = fits.some(isSure) ? null : findTypedArea(query);
    const isElsewhere = ({ place, match }) =>
      area &&
      !match.namesArea &&
      area.places.every((each) => metresBetween(each, place) > SAME_AREA_METRES);

    const choices = fits.flatMap((fit) => {
      // A typed town says more than the business's own area does.
      const extra =
        placeCost(fit.place, fit.match.namesArea ? 0.2 : 1) +
        (isElsewhere(fit) ? COST.elsewhere : 0);
      return fit.choices.map((choice) => ({ ...choice, cost: choice.cost + extra }));
    });
    const byCost = (a, b) => a.cost - b.cost;
    const atArea = (area?.places ?? [])
      .map((place) => ({
        place,
        typed: area.typed,
        before: query.flat,
        cost: COST.unknownStreet + placeCost(place, 0.2),
      }))
      .sort(byCost)
      .slice(0, MOST_NAMESAKES);

    choices.sort(byCost);
    const close = choices.filter(({ cost }) => cost <= choices[0].cost + COST_SPREAD);
    return [...close.slice(0, MOST_CHOICES - atArea.length), ...atArea].sort(byCost);
  };
}
