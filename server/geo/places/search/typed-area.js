// For a street that the map lacks: finds the town or postcode in what was typed.
import { isFiller, isStreetSign, isStreetType } from '../lexicon.js';
import { KIND } from '../schema.js';
import { isUnspaced, keyOf } from '../words.js';
import { trimEnds } from './query.js';

const LONGEST_AREA_TOKENS = 6;
const MOST_NAMESAKES = 200;

const isName = ({ word }) => !isFiller(word) && !isStreetSign({ word });

/** A street needs a name, and a number, a comma or a word like "Road" to tell it from nonsense. */
function looksLikeStreet(tokens, hasComma) {
  const isMarked = tokens.some(isStreetSign);
  return tokens.some(isName) && (isMarked || hasComma);
}

/** The area follows the street, or leads it as in Russia and China. "12 Vaduz Road" has none. */
function positionOf(tokens, from, to) {
  const next = tokens[to];
  if (from > 0 && looksLikeStreet(tokens.slice(0, from), tokens[from].afterComma)) {
    const runsOn = next && !next.afterComma && isStreetType(next.word) && next.word.length > 2;
    return runsOn ? null : 'after';
  }
  const leads = from === 0 || tokens[from].afterComma || isFiller(tokens[from - 1].word);
  const isClosed = next && (next.afterComma || isUnspaced(next.word));
  return leads && isClosed && looksLikeStreet(tokens.slice(to), false) ? 'before' : null;
}

export function openTypedAreas(db) {
  const withKey = db.prepare(
    `select * from places where key = ? and kind <> ${KIND.street} limit ${MOST_NAMESAKES}`,
  );

  /** Each mention of a known area, as `{places, from, to, position}`, without those inside others. */
  function mentionsIn({ text, tokens }) {
    const mentions = [];
    for (let from = 0; from < tokens.length; from++) {
      for (let to = Math.min(tokens.length, from + LONGEST_AREA_TOKENS); to > from; to--) {
        const position = positionOf(tokens, from, to);
        const places = position
          ? withKey.all(keyOf(text.slice(tokens[from].start, tokens[to - 1].end)))
          : [];
        if (places.length === 0) continue;
        mentions.push({ places, from, to, position });
        from = to - 1;
        break;
      }
    }
    return mentions;
  }

  /**
   * `{places, typed, includes}` or null. `places` are the namesakes of the most exact area mentioned,
   * and `typed` is the address as written, with a comma before the area.
   * `includes(index)` says whether a token is part of an area.
   */
  return function findTypedArea(query) {
    const mentions = mentionsIn(query);
    if (mentions.length === 0) return null;
    const size = ({ places }) =>
      places[0].kind === KIND.postcode ? 0 : Math.max(...places.map((place) => place.size)) + 1;
    // A town's name may also be in the street's: only a comma shows that it is not.
    const setOff = mentions.filter(
      ({ from, position }) =>
        position === 'before' || query.tokens.slice(1, from + 1).some((token) => token.afterComma),
    );
    const usable = setOff.length > 0 ? setOff : mentions;
    const { places } = usable.toSorted((a, b) => size(a) - size(b))[0];

    const { text, tokens } = query;
    const cut = tokens[usable[0].from].start;
    const typed = setOff.length > 0 ? text : `${trimEnds(text.slice(0, cut))}, ${text.slice(cut)}`;
    const includes = (index) => usable.some(({ from, to }) => index >= from && index < to);
    return { places, typed, includes };
  };
}
