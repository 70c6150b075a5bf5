import { JOB_LIMITS } from '#core/job-limits.js';
import { KIND } from './schema.js';
import { joinParts } from './search/choices.js';
import { keyOf } from './words.js';

const round = (degrees) => Math.round(degrees * 1e7) / 1e7;

/** Writes a choice out as `{text, lat, lng, approximate?}`, the same for a search and a placeId. */
export function describe({ place, number, postcode, before, after, typed }, { houses, style }) {
  const locality = (town, code) =>
    (style.postcodeLast ? [town, code] : [code, town]).filter(Boolean).join(' ');
  const unlessIn = (text, part) => (keyOf(text ?? '').includes(keyOf(part ?? '')) ? '' : part);

  function streetLine() {
    if (!number) return place.name;
    if (!/\p{Nd}/u.test(number)) return `${number}, ${place.name}`;
    return style.numberFirst ? `${number} ${place.name}` : `${place.name} ${number}`;
  }

  function parts() {
    // Placed at a namesake street, whose town is not the one that was typed.
    if (typed && place.kind === KIND.street) return [typed];
    if (typed)
      return [typed, locality(unlessIn(typed, place.town), unlessIn(typed, place.postcode))];
    if (place.kind === KIND.postcode) return [locality(place.town, place.name)];
    if (place.kind === KIND.town) return [place.name, locality(place.town, place.postcode)];
    // `after` is a town or postcode as typed, which the map could not confirm.
    const town = unlessIn(after, place.town);
    const code = /\p{Nd}/u.test(after) ? '' : postcode;
    return [streetLine(), ...(town ? [locality(town, code), after] : [locality(after, code)])];
  }

  const found = number ? houses.find(place, number) : [];
  const house = found.find((each) => each.postcode === postcode) ?? found[0];
  const { lat, lng } = house ?? (number ? houses.estimate(place, number) : place);
  return {
    text: [...joinParts([before, ...parts()])].slice(0, JOB_LIMITS.addressText).join(''),
    lat: round(lat),
    lng: round(lng),
    ...((!house || house.approximate) && { approximate: true }),
  };
}
