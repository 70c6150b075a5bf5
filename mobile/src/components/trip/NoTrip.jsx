import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useJob } from '@/hooks/useJobs';
import { openTab } from '@/services/navigation';
import { useTrip } from '@/stores/trip';

/** What Live Trip shows once the trip has ended by itself, or from another device. */
export default function NoTrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useJob(useTrip((state) => state.closed?.jobId)).data;

  if (job?.status === 'arrived') {
    return (
      <EmptyState icon={CircleCheck} title={t('status:arrived')} body={job.customer.name}>
        <Button
          label={t('trip:none.openJob')}
          onPress={() => navigation.popTo('JobDetail', { jobId: job.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Truck} title={t('trip:none.title')} body={t('trip:none.body')}>
      <Button label={t('common:tabs.today')} onPress={() => openTab('Today')} />
    </EmptyState>
  );
}
