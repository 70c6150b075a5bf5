// Leaflet's modules one by one weigh half of its bundle. The handlers register themselves.
import { DivIcon } from 'leaflet/src/layer/marker/DivIcon.js';
import { Marker } from 'leaflet/src/layer/marker/Marker.js';
import { Map as LeafletMap } from 'leaflet/src/map/Map.js';
import 'leaflet/src/map/handler/Map.DoubleClickZoom.js';
import 'leaflet/src/map/handler/Map.Drag.js';
import 'leaflet/src/map/handler/Map.Keyboard.js';
import 'leaflet/src/map/handler/Map.ScrollWheelZoom.js';
import 'leaflet/src/map/handler/Map.TouchZoom.js';
import { MIN_TILE_ZOOM } from '../../../../geo/map/grid.js';
import { addStreetsLayer } from './streets-layer.js';

/** The keyless map, as the surface that trip-map.js describes. */
export function createSurface(element, { tilesUrl, center }, { onTap }) {
  const map = new LeafletMap(element, {
    center,
    zoom: 14,
    minZoom: MIN_TILE_ZOOM + 1,
    maxZoom: 19,
    zoomSnap: 0.25,
    bounceAtZoomLimits: false,
  });
  const toPlace = ({ lat, lng }) => ({ lat, lng });
  map.on('click', ({ latlng }) => onTap(toPlace(latlng.wrap())));
  addStreetsLayer(map, tilesUrl);

  function fit(points, { padding, maxZoom, animate }) {
    waitingFit = null;
    map.invalidateSize({ pan: false });
    map.fitBounds(points, {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      maxZoom,
      animate,
      duration: 0.8,
    });
  }

  // Leaflet drops a new view while it animates a zoom, so the newest one waits for the end.
  let isZooming = false;
  let waitingFit = null;
  map.on('zoomanim', () => (isZooming = true));
  map.on('zoomend', () => {
    isZooming = false;
    requestAnimationFrame(() => isZooming || waitingFit?.());
  });

  return {
    addMarker(content, position, { onDrop, zIndex }) {
      const marker = new Marker(position, {
        icon: new DivIcon({ html: content, className: '', iconSize: [0, 0] }),
        draggable: Boolean(onDrop),
        interactive: Boolean(onDrop),
        autoPan: true,
        keyboard: false,
        zIndexOffset: zIndex * 10_000,
      }).addTo(map);
      marker.on('dragend', () => onDrop(toPlace(marker.getLatLng().wrap())));
      return { moveTo: (to) => marker.setLatLng(to), remove: () => marker.remove() };
    },

    fit(points, options) {
      if (isZooming) waitingFit = () => fit(points, options);
      else fit(points, options);
    },

    zoomBy: (steps) => map.setZoom(map.getZoom() + steps),
  };
}
