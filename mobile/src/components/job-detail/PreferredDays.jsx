import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { upcomingPreferredDays } from '@core/scheduling';
import { loadLabel } from '@/components/schedule/load-label';
import Chip from '@/components/ui/Chip';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useFreeWindows } from '@/hooks/useScheduling';
import { useToday } from '@/hooks/useToday';

const SUGGESTED = 3;

function Suggestion({ job, day, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { windows, dayJobs, isLoading } = useFreeWindows(job, day);
  const [first] = windows;
  const free = first ? format.window(first.windowStart, first.windowEnd) : t('jobs:schedule.full');
  return (
    <Row
      icon={Star}
      label={format.day(day)}
      detail={isLoading ? t('common:loading') : free}
      value={!isLoading && loadLabel({ count: dayJobs.length }, t)}
      onPress={onPress}
    />
  );
}

/** The customer's days. On a request, the first few come with a free window, ready to book. */
export default function PreferredDays({ job, onSchedule }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const suggested =
    job.status === 'new' ? upcomingPreferredDays(job, today).slice(0, SUGGESTED) : [];
  const others = job.preferredDays.filter((day) => !suggested.includes(day));
  if (job.preferredDays.length === 0) return null;

  return (
    <Group title={t('jobs:schedule.preferred')}>
      {suggested.map((day) => (
        <Suggestion key={day} job={job} day={day} onPress={() => onSchedule(day)} />
      ))}
      {others.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-4 py-3">
          {others.map((day) => (
            <Chip key={day} label={format.day(day)} />
          ))}
        </View>
      )}
    </Group>
  );
}
