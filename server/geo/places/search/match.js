// Scores one place against one reading of the query.
import { isFiller, isStreetType } from '../lexicon.js';
import { formsOf } from '../words.js';
import { COST } from './costs.js';
import { standsApart } from './left-over.js';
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
      // Only the last word typed can stop part of the way through a run of words.
      const isWholeOnly = span.to - span.from > 1 && !term.isLast;
      const cost = isWholeOnly ? (term.words.get(span.form) ?? Infinity) : costAs(term, span.form);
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

function nameCost(words, used, inName) {
  const lastUsed = used.lastIndexOf(true);
  const isShuffled = inName.some(({ span }, at) => span.from < inName[at - 1]?.span.from);
  return words.reduce(
    (sum, word, at) => sum + (used[at] ? 0 : untypedCost(word, at > lastUsed)),
    isShuffled ? COST.outOfOrder : 0,
  );
}

/**
 * Null if the place does not fit. Otherwise its `cost`; `isGuess` if the typed name was changed;
 * `namesArea` if its town or postcode was typed; `nameAt`, the name's first token; and the tokens
 * `before` and `after` the address, if some of them match nothing.
 */
export function matchPlace(place, terms, number, { text, tokens }) {
  const words = place.words.split(' ');
  const { matches, chosen, used } = assign(terms, words, place);
  const inName = matches.filter(({ span }) => span);
  if (inName.length === 0) return null;
  const untyped = words.filter((word, at) => !used[at] && !isFiller(word));
  const isChanged = inName.some(({ cost }) => cost >= COST.cutShort);
  // "Rua" alone may begin any street, but "Rua Lisboa" is not every Rua in Lisboa.
  const hasOnlyTypes =
    untyped.some(isTelling) && !words.some((word, at) => used[at] && isTelling(word));
  if (hasOnlyTypes && (inName.length < terms.length || isChanged)) return null;

  const name = { first: inName[0].term.token.index, last: inName.at(-1).term.token.index };
  const first = Math.min(name.first, number?.from ?? name.first);
  const last = Math.max(name.last, (number?.to ?? 0) - 1);
  const isWithin = ({ token }) => token.index > first && token.index < last;
  const touchesName = ({ token }) => token.index >= name.first - 1 && token.index <= name.last + 1;

  const unmatched = terms.filter((term) => !chosen.has(term));
  const fillers = unmatched.filter(({ isOptional }) => isOptional);
  const types = unmatched.filter((term) => !term.isOptional && term.isType && touchesName(term));
  const leftOver = unmatched
    .filter((term) => !fillers.includes(term) && !types.includes(term))
    .map(({ token }) => token);
  if (unmatched.some(({ isBeside }) => isBeside) || (types.length > 0 && isChanged)) return null;
  if (leftOver.length + types.length > 0) {
    const isUnfinished = inName.some(
      ({ term, span }) => isTelling(span.form) && !term.words.has(span.form),
    );
    if (isUnfinished || untyped.some(isTelling)) return null;
    const layout = { tokens, name, first, last, number, words, lacksType: untyped.length > 0 };
    if (!standsApart(leftOver, layout)) return null;
  }

  const lead = unmatched.map(({ token }) => token).filter(({ index }) => index < first);
  const extras =
    (text.toLowerCase().includes(place.name.toLowerCase()) ? 0 : COST.otherSpelling) +
    fillers.length * COST.extraFiller +
    types.length * COST.wrongType +
    (leftOver.length > 0 ? COST.leftOver + leftOver.length * COST.eachLeftOver : 0) +
    (matches.some(({ span, term }) => !span && isWithin(term)) ? COST.numberApart : 0);
  return {
    cost: matches.reduce((sum, { cost }) => sum + cost, nameCost(words, used, inName) + extras),
    isGuess: isChanged || types.length > 0 || untyped.some(isTelling),
    namesArea: inName.length < matches.length,
    nameAt: name.first,
    before: lead.slice(0, lead.findLastIndex((token) => leftOver.includes(token)) + 1),
    after: leftOver.some(({ index }) => index > last) ? tokens.slice(last + 1) : [],
  };
}
