import { tidyLine } from '#core/text.js';
import { keyOf } from '../words.js';

const LONGEST_NAME = 100;

export const STAGING_SCHEMA = `
  -- Addresses, and points along named roads (which have no number). Lists are joined by newlines.
  create table staging.points (
    ref integer, key text, name text, aliases text, number text, town text, postcode text,
    wider text, approximate integer, lat real, lng real
  );
  create index staging.numbered_by_ref on points (ref) where ref is not null;

  -- Sightings of towns and postcodes. It is mapped if the place is an element of its own, not a
  -- tag of an address, and an anchor if that element is a point.
  create table staging.areas (
    kind integer, key text, name text, aliases text, town text, postcode text,
    size integer, isMapped integer, isAnchor integer, lat real, lng real
  );

  -- What lies around a point: settlements with a radius, and boundaries with a ring.
  create virtual table staging.surroundings using rtree(
    id, south, north, west, east, +role, +name, +radius, +ring
  );
  create table staging.town_cells (row integer, col integer, town text, primary key (row, col))
    without rowid;

  create table staging.entries (
    kind integer, size integer, place integer, words text,
    name text, area text, numbers text, cells text
  );
`;

/** A tag's value, fit to show. */
export const clean = (tag) => tidyLine(tag?.slice(0, LONGEST_NAME) ?? '');

export const joinList = (values) => [...new Set(values.map(clean))].filter(Boolean).join('\n');
export const splitList = (text) => (text ? text.split('\n') : []);

/** One number for an element, since nodes, ways and relations count separately. */
export const refOf = (type, id) => id * 3 + ['node', 'way', 'relation'].indexOf(type);

/** A function that inserts objects into a table. Columns that an object lacks are null. */
export function inserter(db, table) {
  const [schema, name] = table.includes('.') ? table.split('.') : ['main', table];
  const columns = db.pragma(`${schema}.table_info(${name})`).map((column) => column.name);
  const insert = db.prepare(`insert or ignore into ${table} values (${columns.map(() => '?')})`);
  return (row) => insert.run(columns.map((column) => row[column] ?? null)).lastInsertRowid;
}

/** `{name, key}` for a tag. Neighbouring addresses repeat their street, so the last one is kept. */
export function createNamer() {
  let last = { tag: '', name: '', key: '' };
  return (tag = '') => {
    if (tag !== last.tag) last = { tag, name: clean(tag), key: keyOf(clean(tag)) };
    return { name: last.name, key: last.key };
  };
}
