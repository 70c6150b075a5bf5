import { importLibrary, setOptions } from '@googlemaps/js-api-loader';

const LOAD_TIMEOUT_MS = 15_000;

/** Google Maps, as the surface that trip-map.js describes. It draws markers only. */
export async function createSurface(element, { google, center }, { onRefused }) {
  window.gm_authFailure = onRefused;
  // By default Google is told the page's whole address, and ours holds the trip's token.
  setOptions({
    key: google.key,
    v: 'quarterly',
    language: google.language,
    authReferrerPolicy: 'origin',
  });

  const [{ Map: GoogleMap }, { AdvancedMarkerElement }] = await Promise.race([
    Promise.all([importLibrary('maps'), importLibrary('marker')]),
    new Promise((_, reject) => setTimeout(reject, LOAD_TIMEOUT_MS, new Error('No answer'))),
  ]);
  const map = new GoogleMap(element, {
    center,
    zoom: 14,
    mapId: google.mapId,
    disableDefaultUI: true,
    clickableIcons: false,
    gestureHandling: 'greedy',
  });

  return {
    addMarker(content, position, { zIndex }) {
      const marker = new AdvancedMarkerElement({ map, position, content, zIndex });
      return { moveTo: (to) => (marker.position = to), remove: () => (marker.map = null) };
    },

    fit(points, { padding, maxZoom }) {
      // fitBounds has no limit of its own, so the box is kept from shrinking below that zoom's view.
      const reach = (360 / 2 ** maxZoom) * 0.25;
      const around = (values) => {
        const [low, high] = [Math.min(...values), Math.max(...values)];
        const middle = (low + high) / 2;
        return [Math.min(low, middle - reach), Math.max(high, middle + reach)];
      };
      const [south, north] = around(points.map(({ lat }) => lat));
      const [west, east] = around(points.map(({ lng }) => lng));
      map.fitBounds({ south, west, north, east }, padding);
    },

    zoomBy: (steps) => map.setZoom(map.getZoom() + steps),
  };
}
