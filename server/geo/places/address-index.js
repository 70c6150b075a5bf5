import { join } from 'node:path';
import Database from 'better-sqlite3';
import { seededRandom } from '../demo-town/random.js';
import { describe } from './describe.js';
import { fromPlaceId, LONGEST_QUERY, toPlaceId } from './place-id.js';
import { KIND, PLACES_FILE } from './schema.js';
import { openHouses } from './search/houses.js';
import { createSearch } from './search/search.js';

const SAMPLE_TRIES = 20;

/** The address index of a region, on the calling thread. The server uses `openPlaces`. */
export function openAddressIndex({ dir, id: regionId }) {
  const db = new Database(join(dir, PLACES_FILE), { readonly: true, fileMustExist: true });
  // The file never changes, so keep the read lock instead of taking it for every statement.
  db.pragma('locking_mode = exclusive');
  const style = db.prepare('select * from style').get();
  const houses = openHouses(db, style);
  const search = createSearch(db, houses);
  const placeById = db.prepare('select * from places where id = ?');

  const present = (choice) => ({
    placeId: toPlaceId(regionId, choice),
    ...describe(choice, { houses, style }),
  });

  function suggest(typed, { near } = {}) {
    const suggestions = search([...typed].slice(0, LONGEST_QUERY).join(''), near).map(present);
    return suggestions.filter(
      ({ text }, index) => suggestions.findIndex((other) => other.text === text) === index,
    );
  }

  function resolve(placeId) {
    const choice = fromPlaceId(regionId, placeId);
    const place = choice && placeById.get(choice.id);
    return place ? present({ ...choice, place }) : null;
  }

  /** Mapped houses, or streets where the map has none. They repeat only if there are too few. */
  function sample(count, seed = 1) {
    const random = seededRandom(seed);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const streetsOver = db.prepare(
      `select id from places where kind = ${KIND.street} and size > ?`,
    );
    const housesOn = db.prepare(
      'select number, postcode from houses where place = ? and low >= 0 and approximate is null',
    );
    const numbered = streetsOver.pluck().all(0);
    const streets = numbered.length > 0 ? numbered : streetsOver.all(-1);
    const seen = new Set();

    return Array.from({ length: streets.length > 0 ? count : 0 }, () => {
      let address;
      for (let tries = 0; tries < SAMPLE_TRIES; tries++) {
        const place = placeById.get(pick(streets));
        address = present({ place, ...pick(housesOn.all(place.id)) });
        if (!seen.has(address.text) && !address.approximate) break;
      }
      seen.add(address.text);
      return address;
    });
  }

  return { suggest, resolve, sample, close: () => db.close() };
}
