import { startTrip } from '@/services/trip/start';
import { useTripActivity } from '@/stores/trip';
import { useCustomerMessage } from './useCustomerMessage';

export function useStartTrip() {
  const messages = useCustomerMessage();
  const startingJobId = useTripActivity((state) => state.startingJobId);
  return { start: (job) => startTrip(job, messages), startingJobId };
}
