import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { boxAround, signedArea } from './geometry.js';
import { MAX_TILE_ZOOM, extentAt } from './grid.js';

// In tile units, of which a screen pixel is one to four.
const TOLERANCE = { line: 0.8, area: 1.2 };
const MIN_AREA = 150;
const AREA_OVERLAP = 4;

// Each shape as a list of what is left of it inside a box.
const CLIPPERS = {
  line: clipPolyline,
  area(ring, [left, top, right, bottom]) {
    // Neighbouring pieces overlap a little, or a hairline would show between them.
    const margin = AREA_OVERLAP;
    const piece = clipPolygon(ring, [left - margin, top - margin, right + margin, bottom + margin]);
    return piece.length > 2 ? [piece] : [];
  },
};

/**
 * Cuts a feature {shape: 'point'|'line'|'area', points, kind, name, minZoom, maxZoom, nameZoom}
 * for every zoom that shows it, and calls `onPiece(z, x, y, name, points)` with each piece in the
 * whole coordinates of its tile.
 */
export function cutIntoTiles(feature, onPiece) {
  const { shape, kind, minZoom, maxZoom = MAX_TILE_ZOOM, nameZoom } = feature;
  let source = feature.points;

  for (let z = maxZoom; z >= minZoom; z--) {
    const extent = extentAt(z);
    const scale = 2 ** z * extent;
    const isLast = z === MAX_TILE_ZOOM;
    if (shape === 'area' && !isLast && Math.abs(signedArea(source)) * scale ** 2 < MIN_AREA) return;

    source = simplified(source, TOLERANCE[shape] / scale);
    const points = source.map(([x, y]) => [x * scale, y * scale]);
    const name = z >= nameZoom ? feature.name : '';
    const emit = (x, y, piece) => {
      const local = piece.map((point) => [
        Math.round(point[0] - x * extent),
        Math.round(point[1] - y * extent),
      ]);
      onPiece(z, x, y, name, local);
    };

    const tileAt = (coordinate) => Math.floor(coordinate / extent);
    // A building stays whole in one tile, since its outline would show a cut.
    if (shape === 'point' || kind === 'building') emit(...points[0].map(tileAt), points);
    else split(points, boxAround(points).map(tileAt), { extent, clip: CLIPPERS[shape], emit });
  }
}

function simplified(points, tolerance) {
  if (points.length < 3) return points;
  const objects = points.map(([x, y]) => ({ x, y }));
  return simplify(objects, tolerance, true).map(({ x, y }) => [x, y]);
}

// Halving the range keeps a forest of a thousand tiles from being clipped whole a thousand times.
function split(points, [left, top, right, bottom], cutter) {
  const { extent, clip, emit } = cutter;
  if (left === right && top === bottom) return emit(left, top, points);
  const [midX, midY] = [(left + right) >> 1, (top + bottom) >> 1];
  const halves =
    right - left > bottom - top
      ? [
          [left, top, midX, bottom],
          [midX + 1, top, right, bottom],
        ]
      : [
          [left, top, right, midY],
          [left, midY + 1, right, bottom],
        ];
  for (const half of halves) {
    const box = [half[0], half[1], half[2] + 1, half[3] + 1].map((tile) => tile * extent);
    for (const piece of clip(points, box)) split(piece, half, cutter);
  }
}
