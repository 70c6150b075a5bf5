import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { useIsUnshared } from '@/hooks/useActiveTrip';

export default function ShareAgain({ job, run }) {
  const { t } = useTranslation();
  if (!useIsUnshared(job)) return null;
  return (
    <Button
      label={t('today:shareAgain')}
      icon={Radio}
      variant="outline"
      onPress={() => run('start', job)}
    />
  );
}
