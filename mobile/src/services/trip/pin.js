import MapPin from 'lucide-react-native/icons/map-pin';
import { isPlaced } from '@core/day-plan/day';
import { ask } from '../dialog';
import { i18n } from '../i18n';
import { findJob } from '../jobs/sync';
import { navigationRef } from '../navigation';

export const isPinExact = (job) => isPlaced(job) && !job.approximate;

/** Opens Move Pin, and resolves to the job as it stands once that screen has closed. */
function movePin(job) {
  return new Promise((resolve) => {
    const stopListening = navigationRef.addListener('state', () => {
      if (navigationRef.getCurrentRoute()?.name === 'MovePin') return;
      stopListening();
      resolve(findJob(job.id));
    });
    navigationRef.navigate('MovePin', { jobId: job.id });
  });
}

/**
 * Asks about a job with no exact pin, offering to set it or one of `alternatives` (dialog actions).
 * Resolves to `{pinned}` with the job once the pin is set, `{choice}`, or `{}` if the owner backs out.
 */
export async function askAboutPin(job, { body, alternatives }) {
  const choice = await ask({
    icon: MapPin,
    title: i18n.t(isPlaced(job) ? 'trip:pin.approximate' : 'trip:pin.missing'),
    body,
    actions: [
      { label: i18n.t('trip:pin.open'), value: 'pin' },
      ...alternatives.map((action) => ({ ...action, variant: 'secondary' })),
      { label: i18n.t('common:cancel'), variant: 'ghost' },
    ],
  });
  if (choice !== 'pin') return { choice };
  const moved = await movePin(job);
  return moved && isPinExact(moved) ? { pinned: moved } : {};
}
