// A choice is a suggestion before it is written out: `{place, number, postcode, before, after}`,
// or `{place, typed, before}` for a street that the map lacks. Each has a `cost`.
import { KIND } from '../schema.js';
import { keyOf } from '../words.js';
import { COST } from './costs.js';

const MOST_ALIKE = 3;
const COUNTRY_AND_POSTCODE = /^[a-z]{1,3}-\d{4}/i;

const textOf = ({ text }, tokens) =>
  tokens.length > 0 ? text.slice(tokens[0].start, tokens.at(-1).end) : '';

export const joinParts = (parts) => parts.filter(Boolean).join(', ');

/** The addresses to offer on a place that matched: the typed number, or what is near to it. */
export function choicesAt({ place, match, number }, query, houses) {
  const postcodes = JSON.parse(place.postcodes);
  const typedKey = query.tokens.map(({ word }) => word).join('');
  const typedPostcode = match.namesArea && postcodes.find((code) => typedKey.includes(keyOf(code)));
  // Words before the street are a house name, unless they are a postcode or its country.
  const isPostcodeFirst = match.before.length === 1 && /^\d{4,}$/.test(match.before[0].word);
  const isCountryFirst = match.before.length === 1 && COUNTRY_AND_POSTCODE.test(query.text);
  const lead = isPostcodeFirst || isCountryFirst ? '' : textOf(query, match.before);
  const tail = textOf(query, isPostcodeFirst ? match.before : match.after);
  const withPostcode = (postcode) => ({
    postcode,
    // What follows a full address is a country or a slip. Otherwise it is what the map lacks.
    after: place.town && postcode ? '' : tail,
  });
  const base = {
    place,
    cost: match.cost,
    before: joinParts([query.flat, lead]),
    ...withPostcode(typedPostcode || place.postcode),
  };
  if (place.kind !== KIND.street) return [{ place, cost: match.cost }];

  const at = (house, cost) => ({
    ...base,
    number: house.number,
    ...withPostcode(house.postcode || base.postcode),
    cost: base.cost + cost + (house.postcode === typedPostcode ? 0 : COST.otherPostcode),
  });
  if (!number) {
    const [named] = lead ? houses.find(place, lead) : [];
    return [named ? { ...at(named, -COST.leftOver), before: query.flat } : base];
  }

  const found = houses.find(place, number.text).map((house) => at(house, 0));
  const alike = houses
    .findAlike(place, number.text)
    .map((house) => at(house, house.high > house.low ? COST.withinRange : COST.otherSuffix))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_ALIKE);
  const missing = { ...base, number: number.text, cost: base.cost + COST.missingNumber };
  return [...(found.length > 0 ? found : [missing]), ...alike];
}
