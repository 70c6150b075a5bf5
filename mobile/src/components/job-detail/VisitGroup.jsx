import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Link from 'lucide-react-native/icons/link';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TripEta from '@/components/trip/TripEta';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { useActiveTrip } from '@/hooks/useActiveTrip';
import { useCustomerMessage } from '@/hooks/useCustomerMessage';
import { useFormat } from '@/hooks/useFormat';
import { useStartTrip } from '@/hooks/useStartTrip';
import { copyLink } from '@/services/outreach';

/** When a booked job is, and its trip. */
export default function VisitGroup({ job, onReschedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { offerMessage } = useCustomerMessage();
  const { start, startingJobId } = useStartTrip();
  const trip = useActiveTrip();
  const isLive = trip?.jobId === job.id;
  const isWaiting = job.status === 'scheduled';

  return (
    <Group>
      <View className="gap-0.5 p-4">
        <Text tone="muted">{format.day(job.scheduledDate, 'long')}</Text>
        <Text variant="title">{format.window(job.windowStart, job.windowEnd)}</Text>
        <TripEta job={job} />
      </View>
      {isWaiting && (
        <Row icon={CalendarClock} label={t('jobs:schedule.move')} onPress={onReschedule} />
      )}
      {isWaiting && (
        <Row
          icon={Send}
          label={t('jobs:detail.sendBooking')}
          onPress={() => offerMessage('scheduled', job)}
        />
      )}
      {isLive && (
        <Row icon={Radio} label={t('trip:title')} onPress={() => navigation.navigate('LiveTrip')} />
      )}
      {job.status === 'en_route' && !isLive && (
        <Row
          icon={Play}
          label={t('today:shareAgain')}
          busy={startingJobId === job.id}
          onPress={() => start(job)}
        />
      )}
      {isLive && (
        <Row icon={Link} label={t('jobs:detail.copyLink')} onPress={() => copyLink(trip.url)} />
      )}
    </Group>
  );
}
