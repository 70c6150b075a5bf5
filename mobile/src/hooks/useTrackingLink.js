import { useQuery } from '@tanstack/react-query';
import { trackingLinkQuery } from '@/services/tracking-link';
import { useActiveTrip } from './useActiveTrip';

/** The job's tracking link, if it has had a trip. A live trip's is known with no signal too. */
export function useTrackingLink(job) {
  const trip = useActiveTrip();
  const { data: latest } = useQuery(trackingLinkQuery(job));
  return trip?.jobId === job.id ? trip.url : latest;
}
