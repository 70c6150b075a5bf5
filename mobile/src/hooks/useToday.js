import { useCallback } from 'react';
import { dayIn } from '@core/calendar-days';
import { useBusiness } from './useBusiness';
import { useClockReading } from './useClockReading';

/** Today's date in the business's time zone. It rolls over at midnight there. */
export function useToday() {
  const { timeZone } = useBusiness();
  const readDay = useCallback((now) => dayIn(now, timeZone), [timeZone]);
  return useClockReading(readDay, 60_000);
}
