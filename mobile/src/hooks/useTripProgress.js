import { useShallow } from 'zustand/shallow';
import { STALE_AFTER_MS, countdown } from '@core/countdown';
import { useTrip, useTripActivity } from '@/stores/trip';
import { useNow } from './useNow';

const TICK_MS = 5000;

function progressOf({ trip, readings, clockOffset }, deviceNow, isCatchingUp) {
  if (!trip) return null;
  const now = deviceNow + clockOffset;
  const { phase, minutes, arrivesAt } = countdown(readings, now);
  const isSilent =
    phase === 'stale' || (phase === 'waiting' && now - trip.startedAt > STALE_AFTER_MS);
  const shown = { phase, minutes, arrivesAt, isEstimate: readings.isEstimate };
  // In the background the app hears nothing of the trip, so old readings prove nothing yet.
  return isSilent ? { ...shown, phase: isCatchingUp ? 'waiting' : 'stale' } : shown;
}

/**
 * `{phase, minutes, arrivesAt, isEstimate}` as core/countdown.js gives them, or null with no trip.
 * It changes with pings and every few seconds, so keep it to small components.
 */
export function useTripProgress() {
  const now = useNow(TICK_MS);
  const isCatchingUp = useTripActivity((state) => state.isCatchingUp);
  return useTrip(useShallow((state) => progressOf(state, now, isCatchingUp)));
}
