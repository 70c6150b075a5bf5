// Scores one place against one reading of the query.
import { isFiller, isStreetType } from '../lexicon.js';
import { formsOf, isUnspaced } from '../words.js';
import { COST } from './costs.js';
import { costAs } from './terms.js';

const cheapestIn = (term, words) =>
  words.reduce((best, word) => Math.min(best, costAs(term, word)), Infinity);

/** Gives each term its cheapest free part of the name, or of the area. Name words serve once. */
function assign(terms, words, place) {
  const forms = formsOf(words);
  const [area, wider] = [place.areaWords.split(' '), place.widerWords.split(' ')];
  const options = [];
  for (const term of terms) {
    for (const span of forms) {
      const cost = costAs(term, span.form);
      if (cost < Infinity) options.push({ term, cost, span });
    }
    const cost = Math.min(
      cheapestIn(term, area) + COST.inArea,
      cheapestIn(term, wider) + COST.inWiderArea,
    );
    if (cost < Infinity) options.push({ term, cost });
  }
  // "12 Schaan" is the start of Schaaner Strasse, though that street is in Schaan.
  const inName = options.filter(({ span, term }) => span && !term.isType && !term.isOptional);
  const first = inName.sort((a, b) => a.cost - b.cost)[0];

  const chosen = new Map();
  const used = words.map(() => false);
  for (const option of [first ?? [], options.sort((a, b) => a.cost - b.cost)].flat()) {
    const { term, span } = option;
    if (chosen.has(term) || (span && used.slice(span.from, span.to).includes(true))) continue;
    chosen.set(term, option);
    if (span) used.fill(true, span.from, span.to);
  }
  return { matches: terms.flatMap((term) => chosen.get(term) ?? []), chosen, used };
}

const isTelling = (word) => !isFiller(word) && !isStreetType(word);

function untypedCost(word, isAtEnd) {
  if (isFiller(word)) return COST.untypedFiller;
  if (isStreetType(word)) return COST.untypedType;
  return isAtEnd ? COST.untypedEnd : COST.skippedWord;
}

/**
 * Words that match nothing may stand before or after the street and number, as a house name or an
 * unknown town. Touching the name they would make it another street: Kiln Meadow is not Meadow.
 */
function standApart(leftOver, { first, last, nameFirst, nameLast, number, words, tokens }) {
  return leftOver.every(({ token }) => {
    if (token.index > first && token.index < last) return false;
    if (token.index < first) {
      const isSeparated = tokens.slice(token.index + 1, first + 1).some((each) => each.afterComma);
      return isSeparated || first !== nameFirst || isUnspaced(token.word);
    }
    const isSeparated = tokens.slice(last + 1, token.index + 1).some((each) => each.afterComma);
    return isSeparated || last !== nameLast || (Boolean(number) && words.length > 1);
  });
}

/**
 * Null if the place does not fit. Otherwise its `cost`; `isGuess` if the typed name was changed;
 * `namesArea` if its town or postcode was typed; and the `leftOver` tokens `before` and `after`.
 */
export function matchPlace(place, terms, number, { tokens }) {
  const words = place.words.split(' ');
  const { matches, chosen, used } = assign(terms, words, place);
  const inName = matches.filter(({ span }) => span);
  if (inName.length === 0) return null;
  const hasOnlyTypes =
    words.some(isTelling) && !words.some((word, at) => used[at] && isTelling(word));
  if (
    hasOnlyTypes &&
    (inName.length < terms.length || inName.some(({ cost }) => cost >= COST.typo))
  ) {
    return null;
  }

  let cost = matches.reduce((sum, match) => sum + match.cost, 0);
  const lastUsed = used.lastIndexOf(true);
  words.forEach((word, at) => (cost += used[at] ? 0 : untypedCost(word, at > lastUsed)));
  if (inName.some(({ span }, at) => span.from < inName[at - 1]?.span.from)) cost += COST.outOfOrder;

  const [nameFirst, nameLast] = [inName[0].term.token.index, inName.at(-1).term.token.index];
  const first = Math.min(nameFirst, number?.from ?? nameFirst);
  const last = Math.max(nameLast, (number?.to ?? 0) - 1);
  const isWithin = ({ token }) => token.index > first && token.index < last;
  if (matches.some(({ span, term }) => !span && isWithin(term))) cost += COST.numberApart;

  const unmatched = terms.filter((term) => !chosen.has(term));
  if (unmatched.some(({ isBeside }) => isBeside)) return null;
  const touchesName = ({ token }) => token.index >= nameFirst - 1 && token.index <= nameLast + 1;
  const fillers = unmatched.filter(({ isOptional }) => isOptional);
  const types = unmatched.filter((term) => !term.isOptional && term.isType && touchesName(term));
  const leftOver = unmatched.filter((term) => !fillers.includes(term) && !types.includes(term));
  cost += fillers.length * COST.extraFiller + types.length * COST.wrongType;

  if (leftOver.length + types.length > 0) {
    const isWhole = words.every((word, at) => used[at] || !isTelling(word));
    const layout = { first, last, nameFirst, nameLast, number, words, tokens };
    if (!isWhole || !standApart(leftOver, layout)) return null;
    if (types.length > 0 && inName.some((match) => match.cost >= COST.cutShort)) return null;
  }
  if (leftOver.length > 0) cost += COST.leftOver + leftOver.length * COST.eachLeftOver;

  const leftTokens = leftOver.map(({ token }) => token);
  return {
    cost,
    isGuess:
      types.length > 0 ||
      inName.some((match) => match.cost >= COST.cutShort) ||
      words.some((word, at) => !used[at] && isTelling(word)),
    namesArea: inName.length < matches.length,
    before: leftTokens.filter(({ index }) => index < first),
    after: leftTokens.filter(({ index }) => index > last),
  };
}
