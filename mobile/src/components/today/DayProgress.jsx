import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { finishText } from './finish-text';

function Finish({ minute }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text tone="dim" className="max-w-full">
      {finishText(minute, t, format)}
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
