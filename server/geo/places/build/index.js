import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { KIND, PLACES_FILE, SCHEMA } from '../schema.js';
import { writeAreas } from './areas.js';
import { collect } from './collect.js';
import { centreOf } from './lines.js';
import { createPlaceWriter, writeSearchIndex } from './place-writer.js';
import { inserter, STAGING_SCHEMA } from './staging.js';
import { writeStreets } from './streets.js';
import { createLocator } from './surroundings.js';

/** The largest town, or failing that the middle of the map. */
function findCenter(db, bounds) {
  const largest = db.prepare(`select lat, lng from places where kind = ${KIND.town}
    and lat between :south and :north and lng between :west and :east order by size desc limit 1`);
  return largest.get(bounds) ?? centreOf(bounds);
}

/**
 * Builds the address index of an extract in `dir`. Everything waits in a second database on disk,
 * so memory does not grow with the extract. Returns `{bounds, center, addresses}`, or null for a
 * file with no roads.
 */
export async function buildPlaces(pbfPath, dir, { onProgress = () => {} } = {}) {
  const stagingPath = join(dir, 'places-staging.sqlite');
  const db = new Database(join(dir, PLACES_FILE));
  try {
    db.unsafeMode(); // To write one table while reading another, with no journal.
    db.prepare('attach ? as staging').run(stagingPath);
    db.exec(`pragma journal_mode = off; pragma staging.synchronous = off; pragma temp_store = file;
      ${SCHEMA} ${STAGING_SCHEMA} begin`);

    const { bounds, style } = await collect(db, pbfPath, {
      scratchDir: dir,
      onProgress: (done) => onProgress(done * 0.5),
    });
    if (!bounds) return null;
    inserter(db, 'style')(style);
    const writers = { addPlace: createPlaceWriter(db), locate: createLocator(db) };
    writeStreets(db, { ...writers, onProgress: (done) => onProgress(0.5 + done * 0.4) });
    writeAreas(db, writers);
    writeSearchIndex(db);
    db.exec('commit');
    onProgress(1);

    const addresses = db.prepare('select count(*) from houses').pluck().get();
    return { bounds, center: findCenter(db, bounds), addresses };
  } finally {
    db.close();
    await rm(stagingPath, { force: true });
  }
}
