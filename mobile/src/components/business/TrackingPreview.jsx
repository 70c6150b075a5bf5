import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_COLORS, brandPalette } from '@core/colors';
import { hexColor } from '@core/schemas/fields';
import Avatar from '@/components/ui/Avatar';
import Text from '@/components/ui/Text';
import PreviewMap from './PreviewMap';

const SAMPLE_MINUTES = 8;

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
        <Avatar name={name} uri={logo} size={40} />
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
      <View className="-mt-6 flex-row flex-wrap items-center justify-between gap-2 rounded-t-3xl bg-white px-5 py-4">
        <Text variant="display" weight="bold" style={{ color: palette.primaryInk }}>
          {t('tracking:minutes', { count: SAMPLE_MINUTES })}
        </Text>
        <View className="rounded-full px-3 py-1" style={{ backgroundColor: palette.accent }}>
          <Text variant="detail" weight="semibold" style={{ color: palette.onAccent }}>
            {t('tracking:onTheWay')}
          </Text>
        </View>
      </View>
    </View>
  );
}
