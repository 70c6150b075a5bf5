import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceChip from '@/components/ui/ChoiceChip';
import Overline from '@/components/ui/Overline';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useFreeWindows } from '@/hooks/useScheduling';

const ONE_LINE = '09:00–11:00'.length;

/** Three to a row, so a 12-hour window takes two lines. */
function WindowChip({ window: { windowStart, windowEnd }, ...chip }) {
  const format = useFormat();
  const text = format.window(windowStart, windowEnd);
  const lines =
    text.length <= ONE_LINE
      ? { label: text }
      : { label: format.time(windowStart), detail: `–${format.time(windowEnd)}` };
  return <ChoiceChip aria-label={text} className="min-w-[31%] !px-2" {...lines} {...chip} />;
}

/** The free windows on `slot`'s day, above that day's other jobs. */
export default function WindowChoices({ job, slot, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { windows, dayJobs, isLoading } = useFreeWindows(job, slot.scheduledDate);
  const others = dayJobs
    .filter(({ id }) => id !== job.id)
    .sort((a, b) => a.windowStart.localeCompare(b.windowStart));

  return (
    <View className="gap-2">
      <Overline>{t('jobs:schedule.freeWindows')}</Overline>
      {windows.length === 0 ? (
        <Text tone="muted">{isLoading ? t('common:loading') : t('jobs:schedule.full')}</Text>
      ) : (
        <View
          role="radiogroup"
          aria-label={t('jobs:schedule.freeWindows')}
          className="flex-row flex-wrap gap-2"
        >
          {windows.map((window) => (
            <WindowChip
              key={window.windowStart}
              window={window}
              selected={
                window.windowStart === slot.windowStart && window.windowEnd === slot.windowEnd
              }
              onPress={() => onChange(window)}
            />
          ))}
        </View>
      )}
      {others.length > 0 && (
        <View className="mt-1 gap-1 rounded-xl bg-soft px-3 py-2">
          {others.map((other) => (
            <View key={other.id} className="flex-row gap-3">
              <Text variant="detail" tone="ink" weight="medium">
                {format.window(other.windowStart, other.windowEnd)}
              </Text>
              <Text variant="detail" numberOfLines={1} className="flex-1">
                {other.customer.name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
