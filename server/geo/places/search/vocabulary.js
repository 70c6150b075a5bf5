const LONGEST_CORRECTED = 40;
const SHORTEST_CORRECTED_START = 6;
const MOST_WORDS = 60;
const MOST_STARTS = 12;
const SCRIPT_BLOCK = 0x7f;

/** Questions about the words in the index, each answered by seeks in their sorted list. */
export function openVocabulary(db) {
  const firstFrom = db.prepare('select word from vocabulary where word >= ? limit 1').pluck();
  const next = (text) => firstFrom.get(text) ?? '';

  /** The letters that follow `start` in some word, within the script of `like`. */
  function* lettersAfter(start, like) {
    const last = like.charCodeAt(0) | SCRIPT_BLOCK;
    let code = Math.max(last - SCRIPT_BLOCK, 'a'.charCodeAt(0));
    while (code <= last) {
      const word = next(start + String.fromCharCode(code));
      code = word.startsWith(start) ? word.charCodeAt(start.length) : NaN;
      if (code <= last) yield String.fromCharCode(code++);
    }
  }

  /** Every spelling one slip away that is right at least as far as the slip. */
  function* slipsOf(word) {
    for (let at = 0; at <= word.length; at++) {
      const [start, rest] = [word.slice(0, at), word.slice(at)];
      if (!next(start).startsWith(start)) return;
      if (rest) yield start + rest.slice(1);
      if (rest.length > 1) yield start + rest[1] + rest[0] + rest.slice(2);
      for (const letter of lettersAfter(start, word[Math.max(0, at - 1)])) {
        yield start + letter + rest;
        if (rest) yield start + letter + rest.slice(1);
      }
    }
  }

  /** The whole words, and the starts of words, that are one slip of the finger from `word`. */
  function correct(word) {
    const [words, starts] = [[], []];
    for (const slip of new Set(word.length <= LONGEST_CORRECTED ? slipsOf(word) : [])) {
      if (slip === word || slip.length < 2) continue;
      const found = next(slip);
      if (found === slip) words.push(slip);
      else if (word.length >= SHORTEST_CORRECTED_START && found.startsWith(slip)) starts.push(slip);
    }
    // Slips late in a word are likelier, and come last.
    return { words: words.slice(-MOST_WORDS), starts: starts.slice(-MOST_STARTS) };
  }

  return {
    has: (word) => next(word) === word,
    hasStart: (start) => next(start).startsWith(start),
    correct,
  };
}
