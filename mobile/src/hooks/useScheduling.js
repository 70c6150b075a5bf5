import { dayIn, minuteOfDay } from '@core/calendar-days';
import {
  daysToOffer,
  firstDayWithRoom,
  freeWindows,
  isDay,
  loadOn,
  upcomingPreferredDays,
} from '@core/scheduling';
import { useBusiness } from './useBusiness';
import { useCalendarDays, useDayJobs } from './useJobs';
import { useNow } from './useNow';

/** The business's day and minute, as core's scheduling rules take them. */
export function useBusinessClock() {
  const { timeZone } = useBusiness();
  const now = useNow();
  return { today: dayIn(now, timeZone), nowMinute: minuteOfDay(now, timeZone) };
}

/** The days to offer for a job, the customer's first, each with its load once that is known. */
export function useOfferedDays(job) {
  const clock = useBusinessClock();
  const days = daysToOffer(job, clock.today);
  const preferred = upcomingPreferredDays(job, clock.today);
  const lastDay = [...days].sort().at(-1);
  const { data: loads } = useCalendarDays(clock.today, lastDay);

  return {
    days: days.map((day) => ({
      day,
      isToday: day === clock.today,
      isPreferred: preferred.includes(day),
      load: loads && loadOn(loads, day),
    })),
    suggestedDay:
      job.scheduledDate >= clock.today
        ? job.scheduledDate
        : firstDayWithRoom(days, loads ?? [], clock),
  };
}

/** A day's jobs and the windows that are free for `job`. With no signal, all of them look free. */
export function useFreeWindows(job, day) {
  const clock = useBusinessClock();
  const { data, error } = useDayJobs(isDay(day) ? day : null);
  const dayJobs = data ?? [];
  const isLoading = !data && !error;
  return {
    dayJobs,
    isLoading,
    isUnchecked: !data && Boolean(error),
    windows: isLoading ? [] : freeWindows({ job, day, dayJobs, clock }),
  };
}
