import { startTrip } from '@/services/trip/start';
import { useTripActivity } from '@/stores/trip';
import { useBusiness } from './useBusiness';
import { useCustomerMessage } from './useCustomerMessage';
import { useFormat } from './useFormat';

export function useStartTrip() {
  const { timeZone } = useBusiness();
  const context = { messages: useCustomerMessage(), timeZone, format: useFormat() };
  const startingJobId = useTripActivity((state) => state.startingJobId);
  return { start: (job) => startTrip(job, context), startingJobId };
}
