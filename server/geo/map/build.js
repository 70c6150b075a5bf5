import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { cutIntoTiles } from './cut.js';
import { encodeTile } from './encode.js';
import { readFeatures } from './features.js';
import { MAP_FILE } from './tiles.js';

const READING_SHARE = 0.8;
const TILES_A_TURN = 200;

/**
 * Cuts an OpenStreetMap extract into the keyless map's tiles, in `dir`. The pieces wait on disk
 * until the whole file is read, so memory holds one feature or one tile at a time.
 */
export async function buildMap(pbfPath, dir, { onProgress } = {}) {
  const piecesPath = join(dir, 'map-pieces.sqlite');
  const pieces = openUnsynced(piecesPath);
  const map = openUnsynced(join(dir, MAP_FILE));
  try {
    await collectPieces(pbfPath, dir, pieces, (done) => onProgress?.(done * READING_SHARE));
    await writeTiles(pieces, map, (done) =>
      onProgress?.(READING_SHARE + done * (1 - READING_SHARE)),
    );
  } finally {
    pieces.close();
    map.close();
    await rm(piecesPath);
  }
}

// A build that fails is thrown away whole, so it needs no journal on disk.
function openUnsynced(path) {
  const db = new Database(path);
  db.pragma('journal_mode = MEMORY');
  db.pragma('synchronous = OFF');
  return db;
}

async function collectPieces(pbfPath, scratchDir, db, onProgress) {
  db.exec('create table pieces (z, x, y, shape, kind, name, points); begin');
  const insert = db.prepare('insert into pieces values (?, ?, ?, ?, ?, ?, ?)');
  const onFeature = (feature) =>
    cutIntoTiles(feature, (z, x, y, name, points) =>
      insert.run(z, x, y, feature.shape, feature.kind, name, JSON.stringify(points)),
    );
  await readFeatures(pbfPath, { scratchDir, onFeature, onProgress });
  db.exec('create index by_tile on pieces (z, x, y); commit');
}

async function writeTiles(pieces, map, onProgress) {
  map.exec(`create table tiles (z integer, x integer, y integer, data blob, primary key (z, x, y));
    begin`);
  const insert = map.prepare('insert into tiles values (?, ?, ?, ?)');
  const piecesOf = pieces.prepare(
    'select shape, kind, name, points from pieces where z = ? and x = ? and y = ?',
  );
  const allTiles = 'select distinct z, x, y from pieces';
  const total = pieces.prepare(`select count(*) from (${allTiles})`).pluck().get();

  let done = 0;
  for (const tile of pieces.prepare(allTiles).raw().iterate()) {
    const rows = piecesOf.all(tile).map((row) => ({ ...row, points: JSON.parse(row.points) }));
    insert.run(tile, encodeTile(rows));
    if (++done % TILES_A_TURN === 0) {
      onProgress(done / total);
      await nextTurn();
    }
  }
  map.exec('commit');
  onProgress(1);
}
