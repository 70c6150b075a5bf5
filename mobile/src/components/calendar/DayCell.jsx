import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { loadLabel } from '@/components/schedule/load-label';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const MOST_DOTS = 4;

/** A day's number, with a dot for each of its jobs. */
export default function DayCell({ day, load, isSelected, isToday, isPast, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = [isToday && t('common:tabs.today'), format.day(day, 'long'), loadLabel(load, t)];
  const ring = isToday ? 'border-black' : 'border-transparent';
  const restingDot = isPast ? 'bg-outline' : 'bg-link';
  const restingTone = isPast ? 'muted' : 'ink';

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="w-full items-center active:opacity-60"
    >
      <View
        className={`min-h-[46px] w-11 items-center rounded-xl border-2 pt-1 ${ring} ${isSelected ? 'bg-black' : 'bg-white'}`}
      >
        <Text
          maxFontSizeMultiplier={1.3}
          weight={isPast ? 'normal' : 'semibold'}
          tone={isSelected ? 'white' : restingTone}
        >
          {Number(day.slice(8))}
        </Text>
        <View className="flex-row gap-0.5">
          {Array.from({ length: Math.min(load?.count ?? 0, MOST_DOTS) }, (_, index) => (
            <View
              key={index}
              className={`h-1.5 w-1.5 rounded-full ${isSelected ? 'bg-white' : restingDot}`}
            />
          ))}
        </View>
      </View>
    </Pressable>
  );
}
