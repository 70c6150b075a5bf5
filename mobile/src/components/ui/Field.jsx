import { TextInput } from 'react-native';
import { useIsRightToLeft } from '@/hooks/useIsRightToLeft';
import { colors } from '@/styles/theme';
import FieldFrame, { fieldBox } from './FieldFrame';

/** A labelled text input. `counter` is a length limit to show; longer text is kept, not cut. */
export default function Field({ label, hint, error, counter, className, value, ...input }) {
  const text = String(value ?? '');
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={counter && `${text.length}/${counter}`}
      className={className}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        value={text}
        placeholderTextColor={colors.outline}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`text-[16px] text-ink ${fieldBox(error)}`}
        style={[{ textAlign }, input.multiline && { minHeight: 124 }]}
        {...input}
      />
    </FieldFrame>
  );
}
