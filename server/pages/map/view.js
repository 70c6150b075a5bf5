// Google's recommended policy for its Maps JavaScript API, beside our own nonce.
const GOOGLE_HOSTS = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

export const GOOGLE_POLICY = {
  'script-src': ["'strict-dynamic'", 'https:', "'unsafe-eval'", 'blob:'],
  'img-src': [...GOOGLE_HOSTS, 'https://*.googleusercontent.com'],
  'connect-src': [...GOOGLE_HOSTS, 'data:', 'blob:'],
  'style-src': ['https://fonts.googleapis.com'],
  'font-src': ['https://fonts.gstatic.com'],
  'frame-src': ['https://*.google.com'],
  'worker-src': ['blob:'],
};

/** The browser's settings for Google Maps, or null when the server has no key. */
export function googleSettings({ googleMapsApiKey: key, googleMapsMapId }, language) {
  // Markers need a map id. Google's trial id stands in until the operator makes one.
  return key ? { key, mapId: googleMapsMapId ?? 'DEMO_MAP_ID', language } : null;
}

/** What map.eta needs, as `it.map`. */
export const mapView = ({ id, isDemo, center }, google = null) => ({
  isDemo,
  settings: JSON.stringify({ tilesUrl: `/map/tiles/${id}`, center, google }),
});
