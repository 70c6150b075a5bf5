import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { colors } from '@/styles/theme';
import FieldFrame, { fieldBox } from './FieldFrame';
import Text from './Text';

/** A field that shows its value and opens a picker. */
export default function PickerButton({ text, icon: Icon, onPress, ...frame }) {
  const { t } = useTranslation();
  const shown = text || t('common:choose');
  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${shown}`}
        onPress={onPress}
        className={`flex-row items-center gap-2 active:bg-soft ${fieldBox(frame.error)}`}
      >
        <Text tone={text ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon size={20} color={colors.muted} />
      </Pressable>
    </FieldFrame>
  );
}
