import { useTranslation } from 'react-i18next';
import { isPast, overlappingJobs } from '@core/scheduling';
import Notice from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useBusinessClock, useFreeWindows } from '@/hooks/useScheduling';

/** What is wrong with a slot. None of it stops the booking. */
export default function SlotWarning({ job, slot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useBusinessClock();
  const { dayJobs, isUnchecked } = useFreeWindows(job, slot.scheduledDate);
  const overlaps = overlappingJobs(dayJobs, { id: job.id, ...slot });

  if (overlaps.length > 0) {
    // Pinned above Confirm, it has room for one. The day's jobs are all listed above it.
    const [{ customer, windowStart, windowEnd }, ...more] = overlaps;
    const parts = [
      format.window(windowStart, windowEnd),
      customer.name,
      more.length && `+${more.length}`,
    ];
    return (
      <Notice tone="warning" title={t('jobs:schedule.overlap')}>
        {parts.filter(Boolean).join(' · ')}
      </Notice>
    );
  }
  if (isPast(slot, clock)) return <Notice tone="warning">{t('jobs:schedule.past')}</Notice>;
  return isUnchecked ? <Notice>{t('jobs:schedule.unchecked')}</Notice> : null;
}
