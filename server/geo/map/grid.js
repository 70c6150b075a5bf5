// The tile grid, shared by the builder and the browser. Tiles are numbered as on any web map.

export const MIN_TILE_ZOOM = 4;
export const MAX_TILE_ZOOM = 15;

/** Coordinates inside a tile run from 0 to this: finer where curves and houses are seen close up. */
export const extentAt = (z) => (z >= 14 ? 2048 : 1024);
