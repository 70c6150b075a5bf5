import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { minuteOfDay } from '@core/calendar-days';
import { countdown } from '@core/countdown';
import { bestOrder } from '@core/day-plan/best-order';
import { forecastDay } from '@core/day-plan/forecast';
import { driveLookup, driveTimesQuery, placeKeys } from '@/services/drive-times';
import { queryClient } from '@/services/query-client';
import { useTrip } from '@/stores/trip';
import { useAfterPaint } from './useAfterPaint';
import { useBusiness } from './useBusiness';
import { useClockReading } from './useClockReading';
import { useNow } from './useNow';

const READ_TRIP_EVERY_MS = 15_000;

// Read on a timer and not subscribed to, so that a ping renders only the trip's own row.
function readTripMinutes(now) {
  const { readings, clockOffset } = useTrip.getState();
  return readings && countdown(readings, now + clockOffset).minutes;
}

function useDriveTimes(homeArea, jobs) {
  const places = placeKeys(homeArea, jobs).join(' ');
  const query = useMemo(() => driveTimesQuery(places.split(' ')), [places]);
  useEffect(() => {
    if (!query.enabled) return;
    // An answer on its way may be for the places of a moment ago.
    queryClient
      .cancelQueries({ queryKey: query.queryKey })
      .then(() => queryClient.prefetchQuery(query));
  }, [query]);
  return useQuery(query).data;
}

/**
 * The forecast for a day's jobs: `stops` and `finishMinute` as core's `forecastDay` gives them,
 * and `findBestOrder()`. It follows a moment after `dayJobs`, so that a tap is answered first.
 */
export function useDayPlan(dayJobs) {
  const jobs = useAfterPaint(dayJobs);
  const { homeArea, timeZone } = useBusiness();
  const times = useDriveTimes(homeArea, jobs);
  const now = useNow();
  const tripMinutes = useClockReading(readTripMinutes, READ_TRIP_EVERY_MS);

  return useMemo(() => {
    const input = {
      jobs,
      now,
      nowMinute: minuteOfDay(now, timeZone),
      driveSeconds: driveLookup(times, homeArea),
      activeEtaSeconds: tripMinutes && tripMinutes * 60,
    };
    function findBestOrder() {
      const proposal = bestOrder(input);
      if (!proposal) return null;
      const reordered = proposal.jobIds.map((id) => jobs.find((job) => job.id === id));
      const { finishMinute } = forecastDay({ ...input, jobs: reordered });
      return { ...proposal, jobs: reordered, finishMinute };
    }
    return { ...forecastDay(input), findBestOrder };
  }, [jobs, now, timeZone, times, homeArea, tripMinutes]);
}
