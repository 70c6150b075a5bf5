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
  const restingTone = isPast ? 'muted' : 'ink';

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="min-h-[46px] w-full items-center active:opacity-60"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-2 ${ring} ${isSelected ? 'bg-black' : 'bg-white'}`}
      >
        <Text
          maxFontSizeMultiplier={1.3}
          weight={isPast ? 'normal' : 'semibold'}
          tone={isSelected ? 'white' : restingTone}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <View className="mt-0.5 flex-row gap-0.5">
        {Array.from({ length: Math.min(load?.count ?? 0, MOST_DOTS) }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 w-1.5 rounded-full ${isPast ? 'bg-outline' : 'bg-link'}`}
          />
        ))}
      </View>
    </Pressable>
  );
}
