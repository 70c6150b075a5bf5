import { splitNumbers } from '../house-numbers.js';
import { measure } from './lines.js';
import { clean, createNamer, inserter, joinList, refOf } from './staging.js';

const WIDER_TAGS = [
  'suburb',
  'district',
  'subdistrict',
  'hamlet',
  'place',
  'province',
  'state',
  'country',
];
const INTERPOLATION_STEPS = { odd: 2, even: 2, all: 1 };
const MOST_INTERPOLATED = 500;

/** Villages number houses by place, and Japan by neighbourhood and block. */
function streetOf(tags) {
  const neighbourhood = `${tags['addr:quarter'] ?? ''}${tags['addr:neighbourhood'] ?? ''}`;
  return tags['addr:street'] ?? tags['addr:place'] ?? (neighbourhood || tags['addr:hamlet']);
}

function numbersOf(tags) {
  const { 'addr:housenumber': number, 'addr:block_number': block } = tags;
  if (!number) {
    // With no number or name, it still shows where a street, town or postcode is.
    const isPlaced = tags['addr:street'] || tags['addr:city'] || tags['addr:postcode'];
    return tags['addr:housename'] || isPlaced ? [tags['addr:housename'] ?? ''] : [];
  }
  if (block) return [`${block}-${number}`];
  // Czech and Slovak houses also go by the second half of "1234/5".
  return splitNumbers(`${number};${tags['addr:streetnumber'] ?? ''}`);
}

/** Stages addresses, however the map gives them: tags, interpolation lines or street relations. */
export function collectAddresses(db) {
  const addPoint = inserter(db, 'staging.points');
  const named = createNamer();
  const findByRef = db.prepare('select * from staging.points where ref = ?');
  const nameStreet = db.prepare(
    `update staging.points set name = :name, key = :key,
       town = iif(town = '', :town, town), postcode = iif(postcode = '', :postcode, postcode)
     where ref = :ref and key = ''`,
  );

  const localityOf = (tags) => ({
    town: clean(tags['addr:city'] ?? tags['addr:town'] ?? tags['addr:village']),
    postcode: clean(tags['addr:postcode']?.split(';')[0]),
  });

  /** `locate` is called only for an element that has an address. */
  function addAddress(type, { id, tags }, locate) {
    const numbers = numbersOf(tags);
    const point = numbers.length > 0 && locate();
    if (!point) return;
    const street = named(streetOf(tags));
    const address = {
      ...street,
      ...localityOf(tags),
      ...point,
      // Only these can be wanted again, by an interpolation line or a street relation.
      ref: type === 'node' || !street.key ? refOf(type, id) : null,
      wider: joinList(WIDER_TAGS.map((part) => tags[`addr:${part}`]).filter(Boolean)),
    };
    for (const number of numbers) addPoint({ ...address, number: clean(number) });
  }

  function addInterpolation({ tags, refs, points }) {
    const rule = tags['addr:interpolation'];
    const step = Object.hasOwn(INTERPOLATION_STEPS, rule) ? INTERPOLATION_STEPS[rule] : +rule;
    if (!Number.isInteger(step) || step < 1 || refs.length !== points.length) return;
    const street = { ...named(streetOf(tags)), ...localityOf(tags) };
    const known = refs.flatMap((id, index) => {
      const ref = refOf('node', id);
      nameStreet.run({ ...street, ref });
      const house = findByRef.get(ref);
      return /^\d+$/.test(house?.number) ? [{ house, index, value: Number(house.number) }] : [];
    });
    known.slice(1).forEach((to, pair) => {
      const from = known[pair];
      const steps = Math.abs(to.value - from.value) / step;
      if (!Number.isInteger(steps) || steps > MOST_INTERPOLATED) return;
      const { at } = measure(points.slice(from.index, to.index + 1));
      for (let done = 1; done < steps; done++) {
        const number = String(from.value + Math.sign(to.value - from.value) * step * done);
        addPoint({ ...from.house, ...at(done / steps), ref: null, number, approximate: 1 });
      }
    });
  }

  function addStreetRelation({ tags, members }) {
    const street = { ...named(tags['addr:street'] ?? tags.name), ...localityOf(tags) };
    for (const { type, ref } of members) nameStreet.run({ ...street, ref: refOf(type, ref) });
  }

  return { addAddress, addInterpolation, addStreetRelation };
}
