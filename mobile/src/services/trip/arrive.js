import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { countdown } from '@core/countdown';
import { metresBetween } from '@core/distance';
import { isolate } from '@core/format';
import { useTrip } from '@/stores/trip';
import { confirm } from '../dialog';
import { i18n } from '../i18n';
import { act } from '../jobs/job-writes';
import { isPinExact } from './pin';

// Further than anyone parks from a door.
const FAR_METRES = 1000;

function isFarFrom(job) {
  const { trip, readings, clockOffset } = useTrip.getState();
  if (trip?.jobId !== job.id || !isPinExact(job)) return false;
  const { phase } = countdown(readings, Date.now() + clockOffset);
  return phase === 'counting' && metresBetween(readings.position, job) > FAR_METRES;
}

const confirmArrival = (job, details) =>
  confirm({
    title: i18n.t('today:here.title', { name: isolate(job.customer.name) }),
    confirmLabel: i18n.t('status:action.arrive'),
    ...details,
  });

const confirmFromAfar = (job) =>
  confirmArrival(job, {
    icon: MapPinCheck,
    body: i18n.t('trip:confirm.far'),
    cancelLabel: i18n.t('trip:confirm.keep'),
  });

/** Arrived cannot be taken back, so it asks first while the van is still far off. True once stored. */
export async function arrive(job) {
  if (isFarFrom(job) && !(await confirmFromAfar(job))) return false;
  return act(job, 'arrive');
}

export async function arriveWithoutTrip(job) {
  if (await confirmArrival(job, { body: i18n.t('today:here.body') })) await act(job, 'arrive');
}
