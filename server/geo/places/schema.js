export const PLACES_FILE = 'places.sqlite';

/** In the order that a crowded search meets them. */
export const KIND = { town: 0, street: 1, postcode: 2 };

export const SCHEMA = `
  -- One row: how this region writes addresses.
  create table style (numberFirst integer, postcodeLast integer);

  -- A street within one town, a town, or a postcode. "postcodes" is a JSON list, commonest first.
  -- "postcode" is the one to show, where there is no doubt about it.
  -- "areaWords" are its town and postcodes; "widerWords" its district, county and country.
  create table places (
    id integer primary key, kind integer, key text, name text, town text, postcode text,
    postcodes text,
    areaWords text, widerWords text, lat real, lng real, size integer
  );
  create index areas_by_key on places (key) where kind <> ${KIND.street};

  create table houses (
    place integer, low integer, key text, postcode text, high integer,
    number text, lat real, lng real, approximate integer,
    primary key (place, low, key, postcode)
  ) without rowid;

  -- Each name of each place. Shorter names have lower ids, so a LIMIT keeps the closest matches.
  create table names (id integer primary key, place integer, words text);
  create virtual table search using fts5(
    name, area, numbers, cells,
    content='', columnsize=0, detail=column, tokenize=ascii, prefix='1 2 3 4 5 6 7 8 9 10'
  );

  create table vocabulary (word text primary key) without rowid;
`;
