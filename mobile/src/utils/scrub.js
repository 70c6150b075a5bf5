// Each pattern errs towards hiding too much. The order matters: links may hold any of the rest.
const PRIVATE = [
  [/\b(?:https?|wss?|webcal|sms|tel|geo|comgooglemaps|google\.navigation):\S+/gi, '[link]'],
  [/[^\s@"']+@[^\s@"']+/g, '[email]'],
  [/[\w-]{24,}/g, '[token]'],
  [/-?\d{1,3}\.\d{3,}/g, '[position]'],
  [/\+?\d[\d ().-]{4,}\d/g, '[number]'],
];

/** The text without links, emails, tokens, coordinates, phone numbers or sign-in codes. */
export const scrub = (text) =>
  PRIVATE.reduce((clean, [pattern, mark]) => clean.replace(pattern, mark), String(text ?? ''));
