import { join } from 'node:path';
import Database from 'better-sqlite3';
import { encodeTile } from './encode.js';

export const MAP_FILE = 'map.sqlite';

const EMPTY_TILE = encodeTile([]);

/** Opens the map that `buildMap` wrote in `dir`. A tile is gzipped JSON, empty off the region. */
export function openMap(dir) {
  const db = new Database(join(dir, MAP_FILE), { readonly: true, fileMustExist: true });
  const select = db.prepare('select data from tiles where z = ? and x = ? and y = ?').pluck();
  return {
    tile: (z, x, y) => select.get(z, x, y) ?? EMPTY_TILE,
    close: () => db.close(),
  };
}
