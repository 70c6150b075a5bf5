import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRescheduled, scheduleIssues } from '@core/job-writes';
import { isDay, isPast, overlappingJobs } from '@core/scheduling';
import { jobChanges } from '@core/schemas/job';
import { check, fieldErrors } from '@core/validation';
import { editJob } from '@/services/jobs/job-writes';
import { useCustomerMessage } from './useCustomerMessage';
import { useBusinessClock, useFreeWindows, useOfferedDays } from './useScheduling';

const NO_WINDOW = { windowStart: null, windowEnd: null };

/**
 * The day and window on the schedule sheet. Until the owner picks them they follow the
 * suggestion, so that Confirm alone books the job.
 */
export function useScheduleChoice(job, startingDay) {
  const { t } = useTranslation();
  const { offerMessage } = useCustomerMessage();
  const clock = useBusinessClock();
  const { suggestedDay } = useOfferedDays(job);
  const [picked, setPicked] = useState(startingDay ? { scheduledDate: startingDay } : {});
  const [hasTried, setTried] = useState(false);

  const day = picked.scheduledDate ?? suggestedDay;
  const { windows, dayJobs, isLoading } = useFreeWindows(job, day);
  const fitsAsItIs =
    overlappingJobs(dayJobs, job).length === 0 && !isPast({ ...job, scheduledDate: day }, clock);
  const keepsItsTime = job.scheduledDate && (day === job.scheduledDate || fitsAsItIs);
  const { windowStart, windowEnd } = keepsItsTime ? job : (windows[0] ?? NO_WINDOW);
  const slot = { scheduledDate: day, windowStart, windowEnd, ...picked };
  const issues = check(jobChanges, slot).error?.issues ?? scheduleIssues(slot, { wasBooked: true });

  async function confirm({ onValid, onInvalid }) {
    setTried(true);
    if (issues.length > 0) return onInvalid();
    onValid();
    if (!isRescheduled(job, slot)) return;
    if (!(await editJob(job, slot))) return;
    // iOS drops a dialog that opens while the sheet is still on screen.
    const kind = job.scheduledDate ? 'moved' : 'scheduled';
    setTimeout(() => offerMessage(kind, { ...job, ...slot }), 0);
  }

  return {
    slot,
    errors: hasTried ? fieldErrors(issues, t) : {},
    isWaiting: isLoading && isDay(day) && !slot.windowStart,
    pick: (changes) => setPicked({ scheduledDate: day, ...picked, ...changes }),
    /** Another day starts again from its own first free window. */
    pickDay: (scheduledDate) => setPicked({ scheduledDate }),
    confirm,
  };
}
