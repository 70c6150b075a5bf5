// A term is a typed word with the indexed words it may stand for:
// `words` and `starts` map whole words and beginnings of words to their cost.
import { isFiller, isStreetType, synonymsOf } from '../lexicon.js';
import { isUnspaced } from '../words.js';
import { COST } from './costs.js';

const MOST_CORRECTED = 4;
const MOST_JOINED = 6;
const SHORT_WORD = 3;

const hasDigit = (word) => /\d/.test(word);

function memoize(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key);
}

/** Makes the terms of one query. */
export function createTermMaker(vocabulary, { tokens }) {
  const has = memoize(vocabulary.has);
  const hasStart = memoize(vocabulary.hasStart);
  const correct = memoize(vocabulary.correct);
  const synonyms = memoize((word) => synonymsOf(word).filter(has));
  const isPostcode =
    tokens.length <= 2 && tokens.every(({ word }) => hasDigit(word)) && tokens[0]?.word.length > 2;

  function termOf(token, { isLast, isBeside, hasNumber, isLoose }) {
    const { word } = token;
    const words = new Map(synonyms(word).map((synonym) => [synonym, COST.synonym]));
    const starts = new Map();
    if (has(word)) words.set(word, 0);

    // With no other number, "Landstrasse 94" is a house and not the start of a postcode.
    const mayGoOn = hasDigit(word) ? isLast && (hasNumber || isPostcode) : isLast || isLoose;
    if (mayGoOn && !isBeside && !isUnspaced(word) && hasStart(word)) {
      starts.set(word, isLast ? COST.unfinished : COST.cutShort);
    }
    const isOptional = isFiller(word) && !isBeside;
    return { token, words, starts, isBeside, isOptional, isType: isStreetType(word), isLast };
  }

  function addCorrections({ token: { word }, words, starts, isLast }) {
    if (word.length < 2 || hasDigit(word) || isUnspaced(word)) return;
    const corrections = correct(word);
    for (const right of corrections.words) if (!words.has(right)) words.set(right, COST.typo);
    if (!isLast || starts.size > 0) return;
    for (const start of corrections.starts) starts.set(start, COST.unfinishedTypo);
  }

  /** The terms for everything but the house number. Loose terms allow typos and clipped words. */
  function termsFor(number, { isLoose }) {
    const rest = tokens.filter(({ index }) => !number || index < number.from || index >= number.to);
    const terms = rest.map((token) =>
      termOf(token, {
        isLast: token === rest.at(-1),
        isBeside: Boolean(number?.beside.includes(token)),
        hasNumber: Boolean(number),
        isLoose,
      }),
    );
    if (!isLoose) return terms;
    // A word that the map lacks is the likely typo. If it has them all, any may be.
    const unknown = terms.filter(({ words, isOptional }) => words.size === 0 && !isOptional);
    const suspects = unknown.length > 0 ? unknown : terms.filter(({ isType }) => !isType);
    // A short word is one slip from dozens, so it needs a longer one to choose among them.
    const hasLongWord = terms.some(({ token }) => token.word.length > SHORT_WORD);
    if (hasLongWord) suspects.slice(0, MOST_CORRECTED).forEach(addCorrections);
    return terms;
  }

  /** The same terms with two neighbours read as one word: "Brown hill" for "Brownhill". */
  function* withJoinedPair(terms, { mayCorrect }) {
    for (const [at, term] of terms.slice(0, -1).entries()) {
      const next = terms[at + 1];
      if (next.token.index !== term.token.index + 1 || next.token.afterComma) continue;
      const token = { ...term.token, word: term.token.word + next.token.word, end: next.token.end };
      const joined = termOf(token, { isLast: next.isLast });
      // "Stew rt": the space bar was hit in place of a letter.
      const isBroken = [term, next].some(
        ({ token: { word } }) => !has(word) && !isStreetType(word),
      );
      if (isBroken && mayCorrect && terms.length <= MOST_JOINED) addCorrections(joined);
      if (isKnown(joined)) yield terms.toSpliced(at, 2, joined);
    }
  }

  return { termsFor, withJoinedPair };
}

export const isKnown = ({ words, starts }) => words.size + starts.size > 0;

/** What it costs to read a term as this indexed word; Infinity if it cannot be. */
export function costAs({ words, starts }, word) {
  let cost = words.get(word) ?? Infinity;
  for (const [start, startCost] of starts) {
    if (startCost < cost && word.startsWith(start)) cost = startCost;
  }
  return cost;
}
