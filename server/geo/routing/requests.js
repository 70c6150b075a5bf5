// How places are put to the engine, and what its refusals mean.

// Without a cutoff, a point far off the map gets a plausible route from the map's edge.
const SEARCH_CUTOFF_METRES = 1000;

// A house beside a motorway, or above a tunnel, is not reached from it.
export const DOORSTEP_STREET = {
  search_cutoff: 150,
  search_filter: { max_road_class: 'trunk', exclude_tunnel: true },
};

export const toLocation = ({ lat, lng }, options) => ({
  lat,
  lon: lng,
  search_cutoff: SEARCH_CUTOFF_METRES,
  ...options,
});

const TOO_FAR = 154;
const UNCONNECTED = 170;
const OFF_MAP = 171;
const NO_PATH = 442;
const NO_MATCH = [443, 444];
const NO_WAY = [TOO_FAR, UNCONNECTED, OFF_MAP, NO_PATH, ...NO_MATCH];

/** Turns the engine's "there is no way" into null. Any other error is a fault. */
export function nullIfNoWay(error) {
  if (NO_WAY.includes(error.code)) return null;
  throw error;
}
