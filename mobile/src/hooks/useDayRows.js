import { startTransition, useEffect, useMemo, useState } from 'react';
import { isOpen } from '@core/job-status';
import { useTrip } from '@/stores/trip';

// More finished jobs than this would push the next one's buttons off a small screen.
const MOST_FINISHED_SHOWN = 2;
// Every row stays mounted, so that scrolling renders nothing. A long day mounts a few at a time.
const FIRST_ROWS = 4;
const MORE_ROWS = 3;
const MORE_AFTER_MS = 50;

const LATE_STEP_MINUTES = 5;
const LONGEST_LATE_MINUTES = 60;

/** Rounded up, and Infinity past an hour, where a forecast is too vague for a figure. */
const roundLate = (minutes) =>
  minutes > LONGEST_LATE_MINUTES
    ? Infinity
    : Math.ceil(minutes / LATE_STEP_MINUTES) * LATE_STEP_MINUTES;

const withStatus = (jobs, status) => jobs.find((job) => job.status === status);

/** A job whose sharing was stopped is still on the way, but gives place to the trip's. */
const underWayOf = (jobs, tripJobId) =>
  jobs.find((job) => job.id === tripJobId && job.status === 'en_route') ??
  withStatus(jobs, 'en_route') ??
  withStatus(jobs, 'arrived');

function useGrowingLimit(atFirst, total) {
  const [limit, setLimit] = useState(atFirst);
  const isShort = limit <= total;
  useEffect(() => {
    if (!isShort) return undefined;
    const grow = () => startTransition(() => setLimit(limit + MORE_ROWS));
    const timer = setTimeout(grow, MORE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [limit, isShort]);
  return limit;
}

/** The rows of Today's list. `foldable` counts the finished jobs that lead it, if they are many. */
export function useDayRows({ jobs, stops, startingJobId, isUnfolded }) {
  const tripJobId = useTrip((state) => state.trip?.jobId);
  // Today opens on the job under way, wherever in the list it is.
  const [openedOn] = useState(() => underWayOf(jobs, tripJobId));
  const openBefore = jobs.filter((job) => isOpen(job.status)).indexOf(openedOn);
  const limit = useGrowingLimit(FIRST_ROWS + Math.max(0, openBefore), jobs.length);

  return useMemo(() => {
    const firstOpen = jobs.findIndex((job) => isOpen(job.status));
    const finished = firstOpen < 0 ? jobs.length : firstOpen;
    const foldable = finished > MOST_FINISHED_SHOWN ? finished : 0;
    const next = underWayOf(jobs, tripJobId) ?? withStatus(jobs, 'scheduled');
    const start = isUnfolded ? 0 : foldable;
    const rows = jobs.slice(start, start + limit).map((job) => {
      const { driveSeconds = null, lateMinutes = 0 } = (isOpen(job.status) && stops[job.id]) || {};
      const hasDrive = driveSeconds > 0 && job.status === 'scheduled';
      const driveMinutes = hasDrive ? Math.ceil(driveSeconds / 60) : null;
      return {
        job,
        isNext: job === next,
        isStarting: job.id === startingJobId,
        startsInView: job.id === openedOn?.id,
        driveMinutes,
        lateMinutes: roundLate(lateMinutes),
      };
    });
    return { rows, foldable };
  }, [jobs, stops, startingJobId, isUnfolded, limit, openedOn, tripJobId]);
}
