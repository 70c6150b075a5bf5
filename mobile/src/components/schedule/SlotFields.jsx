import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startWindowAt } from '@core/scheduling';
import DateField from '@/components/ui/DateField';
import TimeField from '@/components/ui/TimeField';

/** Any day and any times. `onChange` gets the fields that changed, with both ends of the window. */
export default function SlotFields({ slot, errors, onChange }) {
  const { t } = useTranslation();
  const { scheduledDate, windowStart, windowEnd } = slot;
  return (
    <View className="gap-4">
      <DateField
        label={t('jobs:calendar.day')}
        value={scheduledDate}
        error={errors.scheduledDate}
        onChange={(day) => onChange({ scheduledDate: day })}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField
            label={t('jobs:schedule.from')}
            value={windowStart}
            error={errors.windowStart}
            onChange={(time) =>
              onChange(time ? startWindowAt(slot, time) : { windowStart: null, windowEnd })
            }
          />
        </View>
        <View className="flex-1">
          <TimeField
            label={t('jobs:schedule.to')}
            value={windowEnd}
            error={errors.windowEnd}
            onChange={(time) => onChange({ windowStart, windowEnd: time })}
          />
        </View>
      </View>
    </View>
  );
}
