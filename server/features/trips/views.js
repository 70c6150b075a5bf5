import { endingOf } from '#core/trip/ending.js';
import { isCoarse } from '#core/trip/fix.js';
import { toInstant } from '../../http/responses.js';

const OVER = {
  destination: null,
  position: null,
  etaSeconds: null,
  etaUpdatedAt: null,
  isEstimate: false,
};

function journeyOf({
  destination,
  approximate,
  progress: {
    track: { fix },
    eta,
  },
}) {
  const lastFixAt = toInstant(fix?.at);
  return {
    destination,
    position: fix && { lat: fix.lat, lng: fix.lng, lastFixAt },
    etaSeconds: eta?.seconds ?? null,
    etaUpdatedAt: eta?.at === fix?.at ? lastFixAt : toInstant(eta?.at),
    isEstimate: approximate || Boolean(eta && (eta.isKept || isCoarse(fix))),
  };
}

function statusOf(ending) {
  if (!ending) return 'en_route';
  return ending.endReason === 'arrived' ? 'arrived' : 'ended';
}

/** All that the link shows, in the HTML, the JSON and the socket. Once the trip is over it has no coordinate. */
export function publicView(trip, now) {
  const ending = endingOf(trip, now);
  const { destination, position, etaSeconds, etaUpdatedAt, isEstimate } = ending
    ? OVER
    : journeyOf(trip);
  return {
    status: statusOf(ending),
    endReason: ending?.endReason ?? null,
    reminderMinutes: trip.reminderMinutes,
    reminderSent: trip.reminderSentAt !== null,
    serverTime: toInstant(now),
    destination,
    position,
    etaSeconds,
    etaUpdatedAt,
    isEstimate,
  };
}

export function ownerView(trip, links, now) {
  const ending = endingOf(trip, now);
  return {
    id: trip.id,
    jobId: trip.jobId,
    token: trip.token,
    url: links.tracking(trip.token),
    startedAt: toInstant(trip.startedAt),
    endedAt: toInstant(ending?.endedAt),
    endReason: ending?.endReason ?? null,
    openedAt: toInstant(trip.openedAt),
    delivery: trip.delivery,
    serverTime: toInstant(now),
    ...(ending ? { ...OVER, destination: trip.destination } : journeyOf(trip)),
  };
}
