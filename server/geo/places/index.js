import { Piscina } from 'piscina';

const MOST_WAITING = 1000;

/** A region's address search, on a thread of its own so that it never delays a live trip. */
export function openPlaces({ id, dir }) {
  const pool = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    workerData: { id, dir },
    minThreads: 1,
    maxThreads: 1,
    maxQueue: MOST_WAITING,
    // A search keeps nothing, so a small heap only makes V8 collect sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 96 },
  });
  const call =
    (method) =>
    (...args) =>
      pool.run({ method, args });

  return {
    /** `(q, {near})` -> `[{placeId, text, lat, lng, approximate?}]`, best first. */
    suggest: call('suggest'),
    /** `(placeId)` -> the suggestion that carried it, or null. */
    resolve: call('resolve'),
    /** `(count, seed)` -> real addresses, the same for the same seed. */
    sample: call('sample'),
    close: () => pool.close(),
  };
}
