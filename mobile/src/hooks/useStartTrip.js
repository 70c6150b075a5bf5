import { startTrip } from '@/services/trip/start';
import { useTripActivity } from '@/stores/trip';
import { useCustomerMessage } from './useCustomerMessage';
import { useFormat } from './useFormat';
import { useToday } from './useToday';

export function useStartTrip() {
  const context = { messages: useCustomerMessage(), today: useToday(), format: useFormat() };
  const startingJobId = useTripActivity((state) => state.startingJobId);
  return { start: (job) => startTrip(job, context), startingJobId };
}
