import { fold } from './words.js';

const LATIN_TWINS = { а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', к: 'k', с: 'c' };
const LONGEST_RANGE = 20;

/** The same for "12a", "12 A" and "12-a"; for "20-22" and "20/22"; for "8 с1" and "8, стр. 1". */
export const numberKey = (number) =>
  fold(number)
    .replace(/^(вл?|д|дом)\.?\s*(?=\d)/, '')
    .replace(/корп(ус)?/g, 'к')
    .replace(/стр(оение)?/g, 'с')
    .replace(/[абвгдекс]/g, (letter) => LATIN_TWINS[letter])
    .replace(/(?<=\d)(?:[^\p{L}\d]|[番地の])+(?=\d)/gu, '-')
    .replace(/[号號番地]|[^\p{L}\d-]|(?<!\d)-|-(?!\d)/gu, '');

/** The plain numbers that a key covers: 12 to 12 for "12a", 20 to 22 for "20-22", -1 for a name. */
export function spanOf(key) {
  const low = Number(/\d{1,9}/.exec(key)?.[0] ?? -1);
  const high = Number(/^\d+-(\d+)$/.exec(key)?.[1]);
  return { low, high: high > low && high - low <= LONGEST_RANGE ? high : low };
}

/** One tag may list several doors, as "68a;68b". A Russian "8, стр. 1" is one. */
export const splitNumbers = (tag) =>
  tag
    .split(/;|,(?=\s*\d)/)
    .map((number) => number.trim())
    .filter(Boolean);
