import { closeSync, openSync, readSync, writeSync } from 'node:fs';

const RECORD_BYTES = 16; // The id as a double, since ids exceed 32 bits, then two int32 degrees.
const PAGE_RECORDS = 256;
const PAGE_BYTES = RECORD_BYTES * PAGE_RECORDS;
const CACHED_PAGES = 4096;
const SCALE = 1e7;

/** The first index below `length` whose value is at least `id`. */
function lowerBound(length, valueAt, id) {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (valueAt(middle) < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Points by id, kept on disk so that memory does not grow with the extract.
 * Ids must be added in rising order. An id may have several points.
 */
export function createPointFile(path) {
  const fd = openSync(path, 'w+');
  const lastIds = []; // One for each page that has been written.
  const tail = new DataView(new ArrayBuffer(PAGE_BYTES));
  let tailCount = 0;
  const cache = new Array(CACHED_PAGES);
  const lastIdOf = (page) => lastIds[page];

  function add(id, lat, lng) {
    const offset = tailCount * RECORD_BYTES;
    tail.setFloat64(offset, id, true);
    tail.setInt32(offset + 8, Math.round(lat * SCALE), true);
    tail.setInt32(offset + 12, Math.round(lng * SCALE), true);
    if (++tailCount < PAGE_RECORDS) return;
    writeSync(fd, tail, 0, PAGE_BYTES, lastIds.length * PAGE_BYTES);
    lastIds.push(id);
    tailCount = 0;
  }

  function load(page) {
    if (page === lastIds.length) return tail;
    const slot = (cache[page % CACHED_PAGES] ??= {
      page: -1,
      view: new DataView(new ArrayBuffer(PAGE_BYTES)),
    });
    if (slot.page !== page) readSync(fd, slot.view, 0, PAGE_BYTES, page * PAGE_BYTES);
    slot.page = page;
    return slot.view;
  }

  /** Appends the `[lat, lng]` points of `id` to `points`, and returns it. */
  function collect(id, points = []) {
    for (let page = lowerBound(lastIds.length, lastIdOf, id); page <= lastIds.length; page++) {
      const view = load(page);
      const count = view === tail ? tailCount : PAGE_RECORDS;
      const idAt = (index) => view.getFloat64(index * RECORD_BYTES, true);
      for (let index = lowerBound(count, idAt, id); index < count; index++) {
        if (idAt(index) !== id) return points;
        const offset = index * RECORD_BYTES;
        points.push([
          view.getInt32(offset + 8, true) / SCALE,
          view.getInt32(offset + 12, true) / SCALE,
        ]);
      }
    }
    return points;
  }

  return { add, collect, close: () => closeSync(fd) };
}
