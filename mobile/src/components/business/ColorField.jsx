import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { darkerSuggestion, textOn } from '@core/colors';
import { hexColor } from '@core/schemas/fields';
import Field from '@/components/ui/Field';
import FieldFrame from '@/components/ui/FieldFrame';
import Notice from '@/components/ui/Notice';
import { colors } from '@/styles/theme';
import ColorSheet from './ColorSheet';

/** A hex colour, typed or picked, with a darker one on offer when it is too light. */
export default function ColorField({ control, name, label }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const color = hexColor.safeParse(value).data;
  const shown = color ?? colors.white;
  const darker = color && darkerSuggestion(color);

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label={t('business:pickColor', { label })}
          onPress={() => setPicking(true)}
          className="w-20 items-center justify-center rounded-2xl border border-outline active:opacity-70"
          style={{ backgroundColor: shown }}
        >
          <Palette size={22} color={textOn(shown)} />
        </Pressable>
        <Field
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          autoCapitalize="characters"
          autoCorrect={false}
          dir="ltr"
          className="flex-1"
        />
      </View>
      {darker ? (
        <Notice
          tone="warning"
          action={{
            label: t('business:useDarker', { color: darker }),
            onPress: () => onChange(darker),
          }}
        >
          {t('business:tooLight')}
        </Notice>
      ) : null}
      {isPicking && (
        <ColorSheet
          title={label}
          color={shown}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
