// A placeId holds a row of the index and what was typed around it, never coordinates: whoever
// edits one can reach only what a search would offer. Its checksum covers the region's id, so an
// id from another region is refused instead of pointing at whatever has that row there.
import { createHash } from 'node:crypto';
import { tidyLine } from '#core/text.js';

export const LONGEST_QUERY = 200;

const isTidy = (text) =>
  typeof text === 'string' && text === tidyLine(text) && text.length <= 2 * LONGEST_QUERY;

const checksum = (regionId, body) =>
  createHash('sha256').update(`${regionId}.${body}`).digest('base64url').slice(0, 10);

export function toPlaceId(regionId, { place, number, postcode, before, after, typed }) {
  const texts = [number, postcode, before, after, typed].map((value) => tidyLine(value ?? ''));
  const body = Buffer.from(JSON.stringify([place.id, ...texts])).toString('base64url');
  return `${checksum(regionId, body)}${body}`;
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** `{id, number, postcode, before, after, typed}`, or null if this region did not issue it. */
export function fromPlaceId(regionId, placeId) {
  const body = placeId.slice(10);
  if (placeId !== `${checksum(regionId, body)}${body}`) return null;
  const parts = parseJson(Buffer.from(body, 'base64url').toString());
  if (!Array.isArray(parts)) return null;
  const [id, number, postcode, before, after, typed] = parts;
  const isWellFormed =
    Number.isInteger(id) && [number, postcode, before, after, typed].every(isTidy);
  return isWellFormed ? { id, number, postcode, before, after, typed } : null;
}
