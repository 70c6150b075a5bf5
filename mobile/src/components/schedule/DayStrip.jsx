import Star from 'lucide-react-native/icons/star';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { WORKDAY_MINUTES } from '@core/scheduling';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsRightToLeft } from '@/hooks/useIsRightToLeft';
import { useOfferedDays } from '@/hooks/useScheduling';
import { colors } from '@/styles/theme';
import { loadLabel } from './load-label';

// Room for the day before the chosen one, which shows that the strip scrolls.
const LEAD_IN = 112;

function DayChoice({ day, isToday, isPreferred, load, selected, ...pressable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ink = selected ? colors.white : colors.ink;
  const share = Math.min(1, (load?.minutes ?? 0) / WORKDAY_MINUTES);
  const spoken = [
    format.day(day, 'long'),
    loadLabel(load, t),
    isPreferred && t('jobs:schedule.isPreferred'),
  ];
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      className={`min-w-[84px] items-center rounded-2xl border px-3 py-2.5 active:opacity-70 ${selected ? 'border-black bg-black' : 'border-outline bg-white'}`}
      {...pressable}
    >
      <View className="flex-row items-center gap-1">
        {isPreferred && <Star size={14} color={ink} fill={ink} />}
        <Text variant="detail" tone={selected ? 'white' : 'muted'}>
          {isToday ? t('common:tabs.today') : format.day(day, 'weekday')}
        </Text>
      </View>
      <Text weight="semibold" tone={selected ? 'white' : 'ink'}>
        {format.day(day, 'dayAndMonth')}
      </Text>
      <View
        className={`my-1.5 h-1 w-12 flex-row overflow-hidden rounded-full ${selected ? 'bg-muted' : 'bg-line'}`}
      >
        <View style={{ width: `${share * 100}%`, backgroundColor: ink }} />
      </View>
      <Text variant="caption" tone={selected ? 'white' : 'muted'}>
        {loadLabel(load, t) ?? ' '}
      </Text>
    </Pressable>
  );
}

/** The days that a job could go on, with how full each is. The customer's come first, starred. */
export default function DayStrip({ job, value, onChange }) {
  const { t } = useTranslation();
  const { days } = useOfferedDays(job);
  const strip = useRef(null);
  // Offsets run differently on each platform when the layout is mirrored.
  const mayScroll = !useIsRightToLeft();
  const reveal = ({ nativeEvent }) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD_IN), animated: false });

  return (
    <View className="gap-2">
      <View className="-mx-4">
        <ScrollView
          ref={strip}
          horizontal
          role="radiogroup"
          aria-label={t('jobs:calendar.day')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
        >
          {days.map((choice) => (
            <DayChoice
              key={choice.day}
              {...choice}
              selected={choice.day === value}
              onPress={() => onChange(choice.day)}
              onLayout={mayScroll && choice.day === value ? reveal : undefined}
            />
          ))}
        </ScrollView>
      </View>
      {days[0].isPreferred && (
        <View aria-hidden className="flex-row items-center gap-1.5">
          <Star size={14} color={colors.ink} fill={colors.ink} />
          <Text variant="detail">{t('jobs:schedule.isPreferred')}</Text>
        </View>
      )}
    </View>
  );
}
