import { useTrip } from '@/stores/trip';

/** `{id, jobId, url, delivery, openedAt, startedAt}` or null. It does not change with pings. */
export const useActiveTrip = () => useTrip((state) => state.trip);
