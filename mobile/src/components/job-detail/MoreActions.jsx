import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { actionsFor, BOOKED_STATUSES } from '@core/job-status';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import { useJobActions } from '@/hooks/useJobActions';
import { arriveWithoutTrip } from '@/services/trip/arrive';

/** What the transition table allows besides the pinned buttons, then the ways to remove a job. */
export default function MoreActions({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelTrip, cancel, remove, erase, isErasing } = useJobActions(job);
  const others = actionsFor(job.status).slice(1);

  return (
    <Group>
      {BOOKED_STATUSES.includes(job.status) && (
        <Row
          icon={CalendarPlus}
          label={t('jobs:detail.bookAgain')}
          onPress={() => navigation.navigate('JobEditor', { fromJobId: job.id })}
        />
      )}
      {others.includes('arrive') && (
        <Row icon={Flag} label={t('today:here.action')} onPress={() => arriveWithoutTrip(job)} />
      )}
      {others.includes('cancelTrip') && (
        <Row icon={Undo2} label={t('trip:cancel')} onPress={cancelTrip} />
      )}
      {others.includes('cancel') && (
        <Row icon={Ban} label={t('status:action.cancel')} onPress={cancel} />
      )}
      <Row danger icon={Trash} label={t('jobs:action.delete')} onPress={remove} />
      {job.customerId ? (
        <Row danger icon={UserX} label={t('jobs:action.erase')} busy={isErasing} onPress={erase} />
      ) : null}
    </Group>
  );
}
