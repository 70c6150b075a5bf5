import { between } from '../build/lines.js';
import { numberKey, spanOf } from '../house-numbers.js';

const MOST_ALIKE = 12;
const LONGEST_RANGE = 20;

/** Looks up house numbers on a street, and estimates where missing ones are. */
export function openHouses(db, style) {
  const houses = (where) => db.prepare(`select * from houses where place = :place and ${where}`);
  const withKey = houses('low = :low and key = :key');
  const alike = houses(
    `low between :low - ${LONGEST_RANGE} and :low and high >= :low and key <> :key
     and (low = :low or high = :low or (:low - low) % 2 = 0) limit ${MOST_ALIKE}`,
  );
  const sameSide = 'and (:anySide or (low - :low) % 2 = 0)';
  const below = houses(`low between 0 and :low ${sameSide} order by low desc, key limit 1`);
  const above = houses(`low >= :low ${sameSide} order by low, key limit 1`);

  /** In "3/41" one half is a flat: the first where numbers lead, and otherwise the second. */
  function buildingOf(number) {
    const halves = /^([^/\s]+)\/([^/\s]+)$/.exec(number);
    return halves ? halves[style.numberFirst ? 2 : 1] : number;
  }

  function bindings(place, number) {
    const key = numberKey(number);
    return { place: place.id, key, low: spanOf(key).low };
  }

  const exactly = (place, number) => withKey.all(bindings(place, number));

  /** The houses with this number, one for each postcode. */
  function find(place, number) {
    const found = exactly(place, number);
    if (found.length > 0 || buildingOf(number) === number) return found;
    return exactly(place, buildingOf(number)).map((house) => ({ ...house, number }));
  }

  /** For a plain number: the ranges that hold it, and the same number with a suffix. */
  function findAlike(place, number) {
    const bound = bindings(place, number);
    return /^\d+$/.test(bound.key) ? alike.all(bound) : [];
  }

  /** Between its neighbours on the same side, else on either side, else at the nearest house. */
  function estimate(place, number) {
    const { low } = bindings(place, buildingOf(number));
    if (low < 0) return place;
    const pairs = [0, 1].map((anySide) =>
      [below, above].map((nearest) => nearest.get({ place: place.id, low, anySide })),
    );
    const [from, to] = pairs.find((pair) => pair.every(Boolean)) ?? pairs[1];
    if (!from || !to || from.low === to.low) return from ?? to ?? place;
    return between(from, to, (low - from.low) / (to.low - from.low));
  }

  return { find, findAlike, estimate };
}
