const DIGIT = /\p{Nd}/u;

// Unicode lays out every script's digits in runs of ten, from zero.
function digitValue(digit) {
  const code = digit.codePointAt(0);
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

/** Digits of any script, and full-width signs, as ASCII. */
export const toAsciiDigits = (text) => text.normalize('NFKC').replace(/\p{Nd}/gu, digitValue);

/** Text as searches compare it: lower case, with no accents. */
export const foldForSearch = (text) =>
  toAsciiDigits(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/ł/g, 'l')
    .replace(/ø/g, 'o');

// Control characters, direction overrides and unpaired surrogates: PostgreSQL refuses some, and the rest disguise text.
const UNSEEN = /(?![\n\t])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;

export const tidyParagraphs = (text) =>
  text.replace(/\r\n?/g, '\n').replace(UNSEEN, '').normalize('NFC').trim();

export const tidyLine = (text) => tidyParagraphs(text).replace(/\s+/g, ' ');

/** Limits count characters, so that an emoji is one and not two. */
export const characterCount = (text) => [...text].length;
