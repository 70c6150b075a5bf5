import { useClockReading } from './useClockReading';

const asIs = (now) => now;

/** The time in epoch milliseconds, refreshed every `everyMs`. */
export const useNow = (everyMs = 60_000) => useClockReading(asIs, everyMs);
