import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useTripActivity } from '@/stores/trip';

/** For a job that is on the way. It shows once the job is known to have no trip. */
export default function ShareAgain({ job, run }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const isCatchingUp = useTripActivity((state) => state.isCatchingUp);
  if (isCatchingUp || trip?.jobId === job.id) return null;
  return (
    <Button
      label={t('today:shareAgain')}
      icon={Radio}
      variant="outline"
      onPress={() => run('start', job)}
    />
  );
}
