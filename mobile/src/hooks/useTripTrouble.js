import { useTrip } from '@/stores/trip';
import { useTripProgress } from './useTripProgress';

/** What is keeping the customer from seeing the van: `sharing` is 'failed', 'paused' or null. */
export function useTripTrouble() {
  const isPaused = useTripProgress()?.phase === 'stale';
  const hasFailed = useTrip((state) => state.hasFailedToShare);
  const isUndelivered = useTrip(
    ({ trip, isLinkResent }) => trip?.delivery === 'failed' && !trip.openedAt && !isLinkResent,
  );
  return { sharing: (hasFailed && 'failed') || (isPaused && 'paused') || null, isUndelivered };
}
