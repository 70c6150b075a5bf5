import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { openTab } from '@/services/navigation';

/** Where the work is when today has none left: waiting requests and the next booked day. */
export default function ComingUp({ newCount, nextDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (newCount === 0 && !nextDay) return null;
  return (
    <Group>
      {newCount > 0 && (
        <Row
          icon={Inbox}
          label={t('today:requests', { count: newCount })}
          onPress={() => openTab('Inbox')}
        />
      )}
      {nextDay && (
        <Row
          icon={CalendarDays}
          label={format.day(nextDay.date, 'long')}
          detail={t('today:nextDay', { count: nextDay.count })}
          onPress={() => openTab('Calendar', { date: nextDay.date })}
        />
      )}
    </Group>
  );
}
