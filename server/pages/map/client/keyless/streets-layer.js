import { SVGOverlay } from 'leaflet/src/layer/SVGOverlay.js';
import { MAX_TILE_ZOOM, extentAt } from '../../../../geo/map/grid.js';
import { paintLabels } from './paint-labels.js';
import { paintShapes } from './paint-shapes.js';
import { createTileSource } from './tile-source.js';

const MARGIN = 96;
const MAX_CANVAS_PIXELS = 9_000_000;
const DRAG_REDRAW_MS = 180;

/**
 * Draws the streets on one canvas a little larger than the view, afresh after each move. Unlike a
 * canvas a tile, that is sharp at every fractional zoom, and names never break at a tile's edge.
 */
export function addStreetsLayer(map, tilesUrl) {
  const canvas = document.createElement('canvas');
  // Leaflet's SVG overlay stretches any element over a box, and follows the zoom animation.
  const overlay = new SVGOverlay(canvas, map.getBounds()).addTo(map);
  const source = createTileSource(tilesUrl, scheduleDraw);
  let frame = null;
  let isZooming = false;
  let drawn = null;

  function scheduleDraw() {
    frame ??= requestAnimationFrame(() => {
      frame = null;
      if (!isZooming && canvas.isConnected) draw();
    });
  }

  function draw() {
    const zoom = map.getZoom();
    const tileZoom = Math.min(MAX_TILE_ZOOM, Math.floor(zoom) - 1);
    const view = map.getPixelBounds();
    const start = view.min.round().subtract([MARGIN, MARGIN]);
    const end = view.max.round().add([MARGIN, MARGIN]);
    const tileSize = 256 * 2 ** (zoom - tileZoom);

    const needed = tilesOver(view.min, view.max, tileZoom, tileSize);
    for (const { key } of needed) source.request(key);
    // After a zoom the stretched old picture is better than a blank one.
    const isReady = needed.every(({ key }) => source.get(key));
    if (!isReady && drawn?.isReady && drawn.tileZoom !== tileZoom) return;

    const tiles = tilesOver(start, end, tileZoom, tileSize)
      .map(({ key, x, y }) => ({ kinds: source.get(key), left: x - start.x, top: y - start.y }))
      .filter(({ kinds }) => kinds);
    const { x: width, y: height } = end.subtract(start);
    paint(canvas, { zoom, width, height, scale: tileSize / extentAt(tileZoom), tiles });
    overlay.setBounds([map.unproject(start), map.unproject(end)]);
    drawn = { tileZoom, isReady, at: performance.now() };
  }

  map.on({
    zoomstart: () => (isZooming = true),
    zoomend: () => (isZooming = false),
    moveend: scheduleDraw,
    drag: () => performance.now() - drawn?.at > DRAG_REDRAW_MS && scheduleDraw(),
  });
  scheduleDraw();
}

function tilesOver(start, end, zoom, size) {
  const first = (pixel) => Math.max(0, Math.floor(pixel / size));
  const last = (pixel) => Math.min(2 ** zoom - 1, Math.floor(pixel / size));
  const tiles = [];
  for (let y = first(start.y); y <= last(end.y); y++) {
    for (let x = first(start.x); x <= last(end.x); x++) {
      tiles.push({ key: `${zoom}/${x}/${y}`, x: x * size, y: y * size });
    }
  }
  return tiles;
}

function paint(canvas, scene) {
  const { width, height } = scene;
  const density = Math.min(devicePixelRatio, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  canvas.width = Math.round(width * density);
  canvas.height = Math.round(height * density);
  const context = canvas.getContext('2d', { alpha: false });
  context.scale(canvas.width / width, canvas.height / height);
  paintShapes(context, scene);
  paintLabels(context, scene);
}
