import { SECOND } from '#core/calendar-days.js';
import { saveBatch } from './position-store.js';

/** Viewers do not wait for the disk, so a socket's pings can gather. An HTTP request is held open, so it cannot. */
const GATHER_MS = SECOND;
const URGENT_GATHER_MS = 5;
/** Once several trips share a commit, waiting longer saves most of the syncs. */
const BUSY_GATHER_MS = 200;
/** A commit's acknowledgements go out in one go, and other pings wait behind them. */
const FULL_BATCH_TRIPS = 300;
const RETRY_MS = SECOND;
/** While the database is down, each trip keeps only this many unsaved fixes. */
const MAX_WAITING_FIXES = 30;

function newBatch() {
  const batch = { trips: new Map(), dueAt: Infinity };
  batch.stored = new Promise((resolve, reject) => Object.assign(batch, { resolve, reject }));
  batch.stored.catch(() => {});
  return batch;
}

/** Stores the progress of all trips in shared commits, one at a time. */
export function createGroupCommit({ db, log }) {
  let batch = newBatch();
  let writing = null;
  let timer;
  let urgentGatherMs = URGENT_GATHER_MS;
  let isClosed = false;

  function add(tripId, progress, fixes) {
    const waiting = batch.trips.get(tripId)?.fixes;
    batch.trips.set(tripId, { progress, fixes: waiting ? [...waiting, ...fixes] : fixes });
  }

  function arm() {
    clearTimeout(timer);
    if (writing || isClosed || batch.dueAt === Infinity) return;
    timer = setTimeout(flush, Math.max(batch.dueAt - performance.now(), 0));
  }

  function flushWithin(ms) {
    const dueAt = performance.now() + ms;
    if (dueAt >= batch.dueAt) return;
    batch.dueAt = dueAt;
    arm();
  }

  function putBack(failed) {
    for (const [tripId, older] of failed.trips) {
      const newer = batch.trips.get(tripId);
      const fixes = [...older.fixes, ...(newer?.fixes ?? [])].slice(-MAX_WAITING_FIXES);
      batch.trips.set(tripId, { progress: (newer ?? older).progress, fixes });
    }
    flushWithin(RETRY_MS);
  }

  async function write(taken) {
    try {
      await saveBatch(db, taken.trips);
      taken.resolve();
    } catch (err) {
      log.error({ err }, 'Positions could not be stored');
      putBack(taken);
      taken.reject(err);
    }
  }

  function flush() {
    const taken = batch;
    batch = newBatch();
    urgentGatherMs = taken.trips.size > 1 ? BUSY_GATHER_MS : URGENT_GATHER_MS;
    writing = write(taken).then(() => {
      writing = null;
      arm();
    });
    return writing;
  }

  /** Resolves once this progress, and every fix of the trip before it, is on disk. */
  function save(trip, fixes = [], { isUrgent } = {}) {
    add(trip.id, trip.progress, fixes);
    flushWithin(isUrgent ? urgentGatherMs : GATHER_MS);
    if (batch.trips.size === FULL_BATCH_TRIPS) flushWithin(0);
    return batch.stored;
  }

  async function close() {
    isClosed = true;
    clearTimeout(timer);
    await writing;
    if (batch.trips.size) await flush();
  }

  return { save, close };
}
