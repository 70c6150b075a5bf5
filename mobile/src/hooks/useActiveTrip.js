import { useTrip, useTripActivity } from '@/stores/trip';

/** `{id, jobId, url, delivery, openedAt, startedAt}` or null. It does not change with pings. */
export const useActiveTrip = () => useTrip((state) => state.trip);

/** Whether a job is on the way, and known to have no trip. */
export function useIsUnshared({ id, status }) {
  const hasTrip = useTrip((state) => state.trip?.jobId === id);
  const isUnsure = useTripActivity((state) => state.isCatchingUp || state.startingJobId === id);
  return status === 'en_route' && !hasTrip && !isUnsure;
}
