import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY, MINUTE, toTime } from '@core/calendar-days';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const MINUTES_A_DAY = DAY / MINUTE;
// A forecast to the minute would promise more than it knows.
const ROUND_TO_MINUTES = 5;

function Finish({ minute }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rounded = Math.ceil(minute / ROUND_TO_MINUTES) * ROUND_TO_MINUTES;
  return (
    <Text tone="dim" className="max-w-full">
      {rounded < MINUTES_A_DAY
        ? t('today:finish', { time: format.time(toTime(rounded)) })
        : t('today:finishTomorrow')}
    </Text>
  );
}

/** Continues the black header: how much is done, and when the day should end. */
export default function DayProgress({ jobs, finishMinute }) {
  const { t } = useTranslation();
  const done = jobs.filter((job) => job.status === 'completed').length;
  const progress = t('today:progress', { done, total: jobs.length });
  return (
    <View className="bg-black">
      <View className="w-full max-w-2xl gap-2 self-center px-4 pb-4 pt-2">
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text tone="white" weight="semibold" className="max-w-full">
            {progress}
          </Text>
          {finishMinute !== null && <Finish minute={finishMinute} />}
        </View>
        <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-muted">
          <View
            className="rounded-full bg-white"
            style={{ width: `${(100 * done) / jobs.length}%` }}
          />
        </View>
      </View>
    </View>
  );
}
