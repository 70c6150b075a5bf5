import { isFiller, isStreetSign } from '../lexicon.js';
import { isUnspaced } from '../words.js';

const hasDigit = ({ word }) => /\d/.test(word);

/**
 * Whether the tokens that match nothing can be set aside, as a house name before the address or
 * an unknown town after it. Anywhere else they make it another street: Kiln Meadow is not Meadow.
 * The address runs from token `first` to `last`, and its street from `name.first` to `name.last`.
 */
export function standsApart(leftOver, { tokens, name, first, last, number, words, lacksType }) {
  const hasComma = (from, to) => tokens.slice(from + 1, to + 1).some((token) => token.afterComma);
  const isNextTo = (from, to) => tokens.slice(from + 1, to).every(({ word }) => isFiller(word));
  if (hasComma(name.first, name.last)) return false;

  function standsBefore(token) {
    // In "Av. Central 20, Porto" the street is the first part, not Rua do Porto.
    if (lacksType && isStreetSign(token)) return false;
    if (!number && hasDigit(token) && isNextTo(token.index, first)) return false;
    return hasComma(token.index, first) || first !== name.first || isUnspaced(token.word);
  }

  function standsAfter(token) {
    if (!number && hasDigit(token) && isNextTo(last, token.index)) return false;
    if (hasComma(last, token.index) || last !== name.last) return true;
    return Boolean(number) && words.length > 1 && !lacksType;
  }

  return leftOver.every((token) =>
    token.index < first ? standsBefore(token) : token.index > last && standsAfter(token),
  );
}
