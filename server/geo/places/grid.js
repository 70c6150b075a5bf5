// Squares that the index files each name under, so that a search can narrow to its surroundings.
const CELL_DEGREES = [1.2, 0.2, 0.04];
const AROUND = [-1, 0, 1];

function cellAt(level, { lat, lng }, north = 0, east = 0) {
  const size = CELL_DEGREES[level];
  return `${level}x${Math.floor((lat + 180) / size) + north}x${Math.floor((lng + 360) / size) + east}`;
}

export const cellsOf = (point) => CELL_DEGREES.map((_, level) => cellAt(level, point));

/** For each size of cell, widest first, the nine around a point. */
export const cellsAround = (point) =>
  CELL_DEGREES.map((_, level) =>
    AROUND.flatMap((north) => AROUND.map((east) => cellAt(level, point, north, east))),
  );
