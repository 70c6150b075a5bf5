import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_COLORS, brandPalette } from '@core/colors';
import { hexColor } from '@core/schemas/fields';
import { DEFAULT_REMINDER_MINUTES, REMINDER_CHOICES } from '@core/trip/reminder';
import Chip from '@/components/ui/Chip';
import Text from '@/components/ui/Text';
import { colors } from '@/styles/theme';
import PreviewLogo from './PreviewLogo';
import PreviewMap from './PreviewMap';

const SAMPLE_MINUTES = 8;

function ReminderChoice({ count, palette }) {
  const { t } = useTranslation();
  const isChosen = count === DEFAULT_REMINDER_MINUTES;
  return (
    <View
      className="flex-1 rounded-full py-1"
      style={{ backgroundColor: isChosen ? palette.accent : colors.soft }}
    >
      <Text
        variant="detail"
        weight="semibold"
        numberOfLines={1}
        className="text-center"
        style={{ color: isChosen ? palette.onAccent : colors.muted }}
      >
        {t('tracking:minutes', { count })}
      </Text>
    </View>
  );
}

/** The top of the tracking page, as the form's values would make it. */
export default function TrackingPreview({ control }) {
  const { t } = useTranslation();
  const [typedName, logo, primary, accent] = useWatch({
    control,
    name: ['name', 'logo', 'primaryColor', 'accentColor'],
  });
  const name = typedName.trim() || t('business:name');
  const palette = brandPalette({
    primaryColor: hexColor.safeParse(primary).data ?? DEFAULT_COLORS.primaryColor,
    accentColor: hexColor.safeParse(accent).data ?? DEFAULT_COLORS.accentColor,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('business:preview')}
      className="overflow-hidden rounded-2xl border border-line"
    >
      <View
        testID="preview-brand"
        className="flex-row items-center gap-3 px-4 py-2.5"
        style={{ backgroundColor: palette.primary }}
      >
        <PreviewLogo name={name} uri={logo} palette={palette} />
        <Text
          variant="row"
          weight="bold"
          numberOfLines={2}
          className="flex-1"
          style={{ color: palette.onPrimary }}
        >
          {name}
        </Text>
      </View>
      <PreviewMap palette={palette} />
      <View className="-mt-6 gap-2 rounded-t-3xl bg-white px-4 pb-3 pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="title">{t('tracking:minutes', { count: SAMPLE_MINUTES })}</Text>
          <Chip tone="success" label={t('tracking:onTheWay')} />
        </View>
        <View className="flex-row gap-2">
          {REMINDER_CHOICES.map((count) => (
            <ReminderChoice key={count} count={count} palette={palette} />
          ))}
        </View>
      </View>
    </View>
  );
}
