import { AREAS, BUILDING, LAND, LINES, ROADS, SLEEPERS, widthAt } from './style.js';

const MIN_CASED_WIDTH = 1.1;

/**
 * Paints everything but the names. `scene` is {zoom, width, height, scale, tiles}: each tile has
 * its `kinds` and the pixel at which it starts, and `scale` turns its units into pixels.
 */
export function paintShapes(context, { zoom, width, height, scale, tiles }) {
  // Layer by layer across all tiles, so that no tile paints over its neighbour's roads.
  function eachPath(kind, paint) {
    for (const { kinds, left, top } of tiles) {
      if (!kinds.has(kind)) continue;
      context.save();
      context.transform(scale, 0, 0, scale, left, top);
      paint(kinds.get(kind).path);
      context.restore();
    }
  }

  function fill(kind, color) {
    context.fillStyle = color;
    eachPath(kind, (path) => context.fill(path));
  }

  function stroke(kind, color, pixels, dash = []) {
    context.strokeStyle = color;
    context.lineWidth = pixels / scale;
    context.lineCap = dash.length > 0 ? 'butt' : 'round';
    context.setLineDash(dash.map((length) => length / scale));
    eachPath(kind, (path) => context.stroke(path));
  }

  const strokeLine = (kind, { color, widths, dash }) =>
    stroke(kind, color, widthAt(widths, zoom), dash);

  context.lineJoin = 'round';
  context.fillStyle = LAND;
  context.fillRect(0, 0, width, height);
  for (const [kind, color] of Object.entries(AREAS)) fill(kind, color);
  for (const [kind, line] of Object.entries(LINES)) strokeLine(kind, line);
  if (zoom >= SLEEPERS.fromZoom) strokeLine('rail', SLEEPERS);
  if (zoom >= BUILDING.fromZoom) {
    fill('building', BUILDING.fill);
    stroke('building', BUILDING.outline, 0.6);
  }

  const casingWidth = zoom < 14 ? 1 : 1.6;
  const roads = Object.entries(ROADS).map(([kind, road]) => {
    const pixels = widthAt(road.widths, zoom);
    return { ...road, kind, pixels, isCased: pixels >= MIN_CASED_WIDTH };
  });
  for (const { kind, casing, pixels, isCased } of roads) {
    stroke(kind, casing, isCased ? pixels + casingWidth : pixels);
  }
  for (const { kind, color, pixels, isCased } of roads) if (isCased) stroke(kind, color, pixels);
}
