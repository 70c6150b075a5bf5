/** Past this radius a fix comes from cell towers, or from a phone that shares only its area. */
const COARSE_METRES = 250;
const USELESS_METRES = 5000;
const TOP_REPORTED_SPEED_MPS = 100;
// Receivers report 0, 0 before they have a position.
const PLACEHOLDER_DEGREES = 0.001;

const inRange = (value, min, max) => typeof value === 'number' && value >= min && value <= max;

function toInstant(value) {
  const instant = typeof value === 'string' ? Date.parse(value) : value;
  return inRange(instant, 1, 8.64e15) ? Math.round(instant) : null;
}

function isPlace({ lat, lng }) {
  if (!inRange(lat, -89.9, 89.9) || !inRange(lng, -180, 180)) return false;
  return Math.abs(lat) > PLACEHOLDER_DEGREES || Math.abs(lng) > PLACEHOLDER_DEGREES;
}

/**
 * A ping with each unknown value as null (phones send null, -1 or 0), or null if it names no place.
 * `phoneAt` and `sentAt` are epoch ms on the phone's clock, which may be wrong.
 */
export function readPing(ping) {
  if (!isPlace(ping) || ping.accuracyM > USELESS_METRES) return null;
  return {
    lat: ping.lat,
    lng: ping.lng,
    accuracyM: ping.accuracyM > 0 ? ping.accuracyM : null,
    speedMps: inRange(ping.speedMps, 0, TOP_REPORTED_SPEED_MPS) ? ping.speedMps : null,
    phoneAt: toInstant(ping.at),
    sentAt: toInstant(ping.sentAt),
  };
}

export const isCoarse = (fix) => fix.accuracyM > COARSE_METRES;

export const isSameFix = (a, b) => a.phoneAt === b.phoneAt && a.lat === b.lat && a.lng === b.lng;
