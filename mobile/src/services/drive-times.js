import { HOUR } from '@core/calendar-days';
import { isPlaced } from '@core/day-plan/day';
import { isOpen } from '@core/job-status';
import { api } from './api';

// The most that the server takes in one request.
const MOST_POINTS = 61;

const keyOf = ({ lat, lng }) => `${lat},${lng}`;

/** The day's distinct places as text. If they do not all fit, finished jobs are left out first. */
export function placeKeys(homeArea, jobs) {
  const open = jobs.filter((job) => isOpen(job.status));
  const finished = jobs.filter((job) => !isOpen(job.status)).reverse();
  const places = [homeArea, ...open, ...finished].filter((place) => place && isPlaced(place));
  return [...new Set(places.map(keyOf))].slice(0, MOST_POINTS).sort();
}

/** Always the same query, so that the last answer goes on serving when a job is added offline. */
export const driveTimesQuery = (keys) => ({
  queryKey: ['drive-times'],
  enabled: keys.length > 1,
  staleTime: ({ state }) => (keys.every((key) => state.data?.keys.includes(key)) ? HOUR : 0),
  async queryFn() {
    const points = keys
      .map((key) => key.split(',').map(Number))
      .map(([lat, lng]) => ({ lat, lng }));
    const { data } = await api.post('/drive-times', { points });
    return { keys, seconds: [...data.seconds] };
  },
});

/** `driveSeconds` as core's day plan takes it. The first drive starts from the home area. */
export function driveLookup(times, homeArea) {
  const indexes = new Map(times?.keys.map((key, index) => [key, index]));
  const indexOf = (place) => place && indexes.get(keyOf(place));
  return (from, to) => times?.seconds[indexOf(from ?? homeArea)]?.[indexOf(to)] ?? null;
}
