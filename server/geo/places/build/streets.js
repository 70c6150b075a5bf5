import { metresBetween } from '#core/distance.js';
import { numberKey, spanOf } from '../house-numbers.js';
import { KIND } from '../schema.js';
import { keyOf } from '../words.js';
import { byFrequency, clusters, groupBy, middlemost } from './clusters.js';
import { inserter, splitList } from './staging.js';

const STREET_GAP_DEGREES = 0.012;
const SAME_TOWN_METRES = 1000;
const MOST_COMPARED = 60;
const MOST_POSTCODES = 60;
const FEWEST_SHARING = 3;
const SHARING_SHARE = 0.9;
const MOST_WIDER_NAMES = 8;
const LOCATED_CELLS_A_DEGREE = 400;

const listed = (points, column) =>
  byFrequency(byFrequency(points.map((point) => point[column])).flatMap(splitList));

/** A point with no town takes that of a neighbour on its street, or else of its surroundings. */
function fillTowns(points, locate) {
  const tagged = points.filter(({ town }) => town);
  const stride = Math.ceil(tagged.length / MOST_COMPARED);
  const neighbours = tagged.filter((_, index) => index % stride === 0);
  const cellOf = ({ lat, lng }) =>
    [lat, lng].map((degrees) => Math.round(degrees * LOCATED_CELLS_A_DEGREE)).join();

  const untagged = points.filter(({ town }) => !town);
  for (const cell of groupBy(untagged, cellOf).values()) {
    const [nearest] = neighbours
      .map((neighbour) => ({ town: neighbour.town, metres: metresBetween(neighbour, cell[0]) }))
      .sort((a, b) => a.metres - b.metres);
    const { town } = nearest?.metres < SAME_TOWN_METRES ? nearest : locate(cell[0]);
    for (const point of cell) point.town = town;
  }
}

/** One house for each number and postcode: a building and the shops in it share an address. */
function distinctHouses(points) {
  const houses = points.filter(({ number }) => number);
  return [...groupBy(houses, ({ number }) => numberKey(number))].flatMap(([key, same]) => {
    const mapped = same.filter(({ approximate }) => !approximate);
    const best = mapped.length > 0 ? mapped : same;
    const withPostcode = best.filter(({ postcode }) => postcode);
    const kept = withPostcode.length > 0 ? withPostcode : [best[0]];
    return key ? kept.map((house) => ({ ...house, key, ...spanOf(key) })) : [];
  });
}

/** The postcode of nearly every house, which a house that lacks one can be assumed to share. */
function sharedPostcode(houses) {
  const [commonest] = byFrequency(houses.map(({ postcode }) => postcode));
  const count = houses.filter(({ postcode }) => postcode === commonest).length;
  return count >= Math.max(FEWEST_SHARING, houses.length * SHARING_SHARE) ? commonest : null;
}

/** Writes each street of each town with its houses, and stages the towns and postcodes they name. */
export function writeStreets(db, { addPlace, locate, onProgress }) {
  const addHouse = inserter(db, 'houses');
  const addArea = inserter(db, 'staging.areas');

  function stageAreas({ town, postcodes, size, lat, lng }, points) {
    const sighting = { isAnchor: 0, size, lat, lng };
    const [postcode] = postcodes;
    if (town) addArea({ ...sighting, kind: KIND.town, key: keyOf(town), name: town, postcode });
    const byPostcode = groupBy(points, (point) => point.postcode);
    for (const code of postcodes) {
      const own = byPostcode.get(code) ?? points;
      // A British or Canadian postcode's first half is an area of its own.
      const district = /^[A-Z]{1,2}\d\w?(?= \d)/i.exec(code) ?? [];
      for (const name of [code, ...district]) {
        const area = { kind: KIND.postcode, key: keyOf(name), name, town, size: own.length };
        addArea({ ...sighting, ...area, ...middlemost(own) });
      }
    }
  }

  function writeStreet(town, points) {
    const houses = distinctHouses(points);
    const middle = middlemost(points);
    const around = locate(middle);
    const [name, ...otherNames] = byFrequency(points.map((point) => point.name));
    const postcodes = byFrequency([...points.map(({ postcode }) => postcode), around.postcode]);
    const street = {
      ...middle,
      kind: KIND.street,
      name,
      town,
      aliases: [...otherNames, ...listed(points, 'aliases')],
      postcode: sharedPostcode(houses) ?? around.postcode,
      postcodes: postcodes.slice(0, MOST_POSTCODES),
      wider: [...listed(points, 'wider').slice(0, MOST_WIDER_NAMES), ...around.names],
      numbers: houses.flatMap(({ low, high }) => [low, high]).filter((value) => value >= 0),
      size: houses.length,
    };
    const place = addPlace(street);
    for (const house of houses) addHouse({ ...house, place });
    stageAreas(street, points);
  }

  // A shop may give its town and no street, and on a sparse map be the only sign of that town.
  const streetless = db.prepare(`select * from staging.points where key = ''`);
  for (const point of streetless.iterate()) {
    stageAreas({ ...point, postcodes: byFrequency([point.postcode]), size: 1 }, [point]);
  }

  const total = db.prepare('select max(rowid) from staging.points').pluck().get();
  const ordered = db.prepare(`select * from staging.points where key <> '' order by key, lat`);
  let done = 0;
  for (const points of clusters(ordered.iterate(), STREET_GAP_DEGREES)) {
    fillTowns(points, locate);
    for (const [town, own] of groupBy(points, (point) => point.town)) writeStreet(town, own);
    done += points.length;
    onProgress(done / total);
  }
}
