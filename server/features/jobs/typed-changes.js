import * as z from 'zod';
import { phoneIn } from '#core/schemas/fields.js';
import { issueAt } from '#core/validation.js';
import { invalid, parseOrRefuse } from '../../errors.js';

function readCustomer({ customer }, country) {
  if (!customer) return {};
  return parseOrRefuse(z.object({ customer: z.looseObject({ phone: phoneIn(country) }) }), {
    customer,
  });
}

async function readPlace({ placeId, lat, lng, approximate }, places) {
  if ((lat == null) !== (lng == null))
    throw invalid([issueAt(lat == null ? 'lat' : 'lng', 'required')]);
  const place = placeId && (await places.resolve(placeId));
  if (!place) return {};
  const isPinElsewhere = lat != null && (lat !== place.lat || lng !== place.lng);
  if (isPinElsewhere) return {};
  return { lat: place.lat, lng: place.lng, approximate: approximate ?? Boolean(place.approximate) };
}

/** An owner's changes with the phone read, and a suggestion's coordinates and certainty filled in. */
export const readChanges = async (typed, { country, places }) => ({
  ...typed,
  ...readCustomer(typed, country),
  ...(await readPlace(typed, places)),
});
