import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { actionsFor } from '@core/job-status';
import Button from '@/components/ui/Button';
import { useJobActions } from '@/hooks/useJobActions';
import { useStartTrip } from '@/hooks/useStartTrip';
import { act } from '@/services/jobs/job-writes';
import { arrive } from '@/services/trip/arrive';
import { openRoute } from '@/services/trip/route';

/** The pinned buttons: the transition table's main action, and the one that goes with it. */
export default function NextSteps({ job, onSchedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { decline } = useJobActions(job);
  const { start, startingJobId } = useStartTrip();

  const route = {
    label: t('status:action.route'),
    icon: Navigation,
    onPress: () => openRoute(job),
  };
  const steps = {
    schedule: {
      label: t('jobs:schedule.title'),
      icon: CalendarCheck,
      onPress: onSchedule,
      beside: { label: t('jobs:action.decline'), onPress: decline },
    },
    start: {
      label: t('status:action.start'),
      icon: Play,
      onPress: () => start(job),
      beside: route,
    },
    arrive: {
      label: t('status:action.arrive'),
      icon: Flag,
      onPress: () => arrive(job),
      beside: route,
    },
    complete: {
      label: t('status:action.complete'),
      icon: Check,
      onPress: () => act(job, 'complete'),
    },
    bookAgain: {
      label: t('jobs:detail.bookAgain'),
      icon: CalendarPlus,
      onPress: () => navigation.navigate('JobEditor', { fromJobId: job.id }),
    },
  };
  const { beside, ...main } = steps[actionsFor(job.status)[0] ?? 'bookAgain'];

  return (
    <View className="flex-row flex-wrap gap-2">
      {beside && <Button size="large" variant="secondary" className="grow" {...beside} />}
      {/* Start turns into Arrived under the same thumb, so the button stays busy across the change. */}
      <Button size="large" busy={startingJobId === job.id} className="grow-[2]" {...main} />
    </View>
  );
}
