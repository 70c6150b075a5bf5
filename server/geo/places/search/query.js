// Takes apart what a person typed. Which digits are the house number is not decided here:
// "Rua 25 de Abril 10, 4000" has several readings, and the data picks among them.
import { tidyLine } from '#core/text.js';
import { tokenize } from '../words.js';

const MOST_TOKENS = 40;
const MOST_READINGS = 8;
const LONGEST_NUMBER_TOKENS = 6;

const FLAT_LABELS =
  `flat apartment apartamento appartement apt apto appt app ap unit suite ste room rm floor
  wohnung whg top stock etage étage piso andar depto dpto interno int scala bus lgh lok lokal
  mieszkanie daire kat кв квартира оф офис شقة फ्लैट`.split(/\s+/);
const NOT_WORD = String.raw`(?![\p{L}\p{N}])`;
const FLAT_ID = String.raw`(?:\p{L}?\p{Nd}{1,4}(?:[\-\/.]\p{Nd}{1,3})?\p{L}?|(?<=[\s.#])\p{L}(?=\s*(?:,|$)))`;
const FLATS = [
  String.raw`(?<!\p{L})(?:${FLAT_LABELS.join('|')})[.:]?\s*(?:(?:no|nr)[.:]?\s*|#\s*)?${FLAT_ID}${NOT_WORD}`,
  // "12 Main St #4", but not the Colombian "Calle 10 # 5-20".
  String.raw`(?<=^\p{Nd}.*)#\s*${FLAT_ID}${NOT_WORD}`,
  // The Iberian floor and door, after the number: "20, 3º Esq".
  String.raw`(?<=\p{Nd}\p{L}?[,\s\-]+)\p{Nd}{1,2}(?:\.?[ºª°]\s*\p{L}?|\.?[ºª°]?\s*(?:esq|dto|dir|drt|izq|dcha|frente|andar)\p{L}*\.?)(?=\s*(?:,|$|\p{Nd}))`,
  String.raw`(?<=\p{Nd}\p{L}?\s+)m\.?\s*\p{Nd}{1,4}(?=\s*(?:,|$))`,
  String.raw`\p{Nd}{1,4}(?:号室|室|单元|호)`,
].map((source) => new RegExp(source, 'giu'));

const COMMA = /[,;،，、]/;
const NUMBER_START = /^(\d{1,6}(\p{L}{1,3}\d{0,3}){0,2}|(\p{L}|вл)\d{1,5}\p{L}?)$/u;
const JOINER = /^\s*[-‐‑–—−－/⁄]\s*$/;
const BUILDING_LABEL = /^(к|корп|корпус|с|стр|строение|番|地|の)$/;
const NUMBER_SUFFIX = /^([a-zа-я]|bis|ter|quater|[ксkc]\d+|к[а-я])$/;

/** Trims spaces and separators. */
export const trimEnds = (text) => text.replace(/^[\s,;،，、-]+|[\s,;،，、-]+$/g, '');

function takeFlat(typed) {
  const flats = [];
  let text = typed;
  for (const pattern of FLATS) text = text.replace(pattern, (flat) => flats.push(flat) && ',');
  return { flat: flats.join(' ').trim(), text: trimEnds(text.replace(/\s*,[\s,]*/g, ', ')) };
}

function continuesNumber(tokens, index) {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || token.isOrdinal) return false;
  if (JOINER.test(token.gap)) return token.word.length <= 4;
  if (BUILDING_LABEL.test(token.word) && /^(\d|.$)/.test(after?.word ?? '')) return true;
  if (token.afterComma) return /^[ксkc]\d+$/.test(token.word);
  if (BUILDING_LABEL.test(before.word)) return token.word.length <= 3;
  const isHalf = token.word === '1' && after?.word === '2' && JOINER.test(after.gap);
  return isHalf || NUMBER_SUFFIX.test(token.word);
}

/**
 * Each run of tokens that may be the house number, longest first, as `{from, to, text, beside}`.
 * `beside` lists the tokens that could have been part of it, and so must not be ignored.
 */
function* numberReadings(text, tokens) {
  for (const [from, token] of tokens.entries()) {
    if (token.isOrdinal || !NUMBER_START.test(token.word)) continue;
    let end = from + 1;
    while (end - from < LONGEST_NUMBER_TOKENS && continuesNumber(tokens, end)) end += 1;
    const isTail = /\d/.test(tokens[from - 1]?.word ?? '') && continuesNumber(tokens, from);
    for (let to = end; to > from; to--) {
      if (to < end && JOINER.test(tokens[to].gap) && /^\d/.test(tokens[to].word)) continue;
      const beside = [isTail && tokens[from - 1], to < end && tokens[to]].filter(Boolean);
      yield { from, to, text: text.slice(token.start, tokens[to - 1].end), beside };
    }
  }
}

/** `{flat, text, tokens, numbers}`: `text` is what remains without the flat. */
export function parseQuery(typed) {
  const { flat, text } = takeFlat(tidyLine(typed));
  const tokens = tokenize(text)
    .slice(0, MOST_TOKENS)
    .map((token, index, all) => {
      const gap = text.slice(all[index - 1]?.end ?? 0, token.start);
      return { ...token, index, gap, afterComma: COMMA.test(gap) };
    });
  return { flat, text, tokens, numbers: [...numberReadings(text, tokens)].slice(0, MOST_READINGS) };
}
