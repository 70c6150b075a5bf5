import { foldForSearch } from '#core/text.js';
import { splitCompound } from './lexicon.js';

// These scripts leave out spaces, or vary them, so each character counts as a word.
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー]`;
const LETTER = String.raw`[[\p{L}\p{M}]--${UNSPACED}]`;
const ORDINAL_ENDING = String.raw`(?:st|nd|rd|th|\.?[ºª]|-?(?:ая|[оыи]й|го|я|й))`;
const TOKEN = new RegExp(
  [
    String.raw`(?<block>[\p{Nd}一二三四五六七八九十]{1,3})丁目`,
    String.raw`(?<ordinal>\p{Nd}{1,3})${ORDINAL_ENDING}(?![${LETTER}\p{N}])`,
    String.raw`[${UNSPACED}--\p{Nd}]\p{M}*`,
    // Longer runs of letters come apart from digits ("Taleze23"); short ones do not ("12a", "AW1").
    String.raw`${LETTER}{3,}(?:['’]s(?!${LETTER}))?`,
    String.raw`(?:\p{N}|${LETTER}{1,3}(?!${LETTER}))+`,
  ].join('|'),
  'giv',
);
const UNSPACED_START = new RegExp(`^${UNSPACED}`, 'v');

const VARIANTS = {
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');
// Apostrophes, the Arabic stretch mark, and the vowel marks of Hebrew and Arabic.
const OPTIONAL_MARK = /['’ʼ\u0640]|[\u0591-\u05c7\u064b-\u065f\u0670]/g;

export const fold = (text) =>
  foldForSearch(text)
    .replace(OPTIONAL_MARK, '')
    .replace(VARIANT, (letter) => VARIANTS[letter])
    .normalize('NFC');

export const isUnspaced = (word) => UNSPACED_START.test(word);

function blockNumber(text) {
  const digits = fold(text).replace(/^十/, '一十').replace(/十$/, '0').replace('十', '');
  return digits.replace(/\D/g, (numeral) => '一二三四五六七八九'.indexOf(numeral) + 1);
}

/** The words of a text, folded, each with its place in the text. "5th" is the ordinal "5". */
export function tokenize(text) {
  return [...text.matchAll(TOKEN)]
    .map(({ 0: typed, index, groups: { block, ordinal } }) => ({
      word: (block ? blockNumber(block) : fold(ordinal ?? typed)).replace(/[^\p{L}\p{M}\d]/gu, ''),
      isOrdinal: Boolean(block ?? ordinal),
      start: index,
      end: index + typed.length,
    }))
    .filter(({ word }) => word);
}

/** The words of a name in the data, with compounds taken apart. */
export const wordsOf = (name) => tokenize(name).flatMap(({ word }) => splitCompound(word));

/** The same for every way of spacing and accenting a name. */
export const keyOf = (name) => wordsOf(name).join('');

/** Each word, and each run of words that people may type as one, as `{form, from, to}`. */
export function formsOf(words) {
  const forms = words.map((form, from) => ({ form, from, to: from + 1 }));
  if (words.some(isUnspaced)) return forms;
  for (let from = 0; from + 2 <= words.length; from++) {
    forms.push({ form: words[from] + words[from + 1], from, to: from + 2 });
  }
  if (words.length === 3 || words.length === 4) {
    forms.push({ form: words.join(''), from: 0, to: words.length });
  }
  return forms;
}

const SPELLED_OUT = Object.fromEntries(
  `äae öoe üue øoe åaa аa бb вv гg ґg дd еe ёe єye жzh зz иi іi їyi йy кk лl мm нn оo пp рr сs тt уu фf
  хkh цts чch шsh щshch ъ ыy ь эe юyu яya`
    .split(/\s+/)
    .map((pair) => [pair[0], pair.slice(1)]),
);

/** A name as it is typed on a plain Latin keyboard: "muehle" for "Mühle", "moskva" for "Москва". */
export const spellOut = (name) =>
  name.toLowerCase().replace(/[^ -~]/g, (letter) => SPELLED_OUT[letter] ?? letter);
