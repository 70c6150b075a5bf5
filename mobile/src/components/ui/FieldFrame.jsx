import { View } from 'react-native';
import Text from './Text';

/** The classes of the box that every kind of field draws around its value. */
export const fieldBox = (error) =>
  `min-h-[52px] rounded-2xl border bg-white px-4 py-3 ${error ? 'border-danger' : 'border-outline'}`;

/** A field's label above it, and its error or hint beneath. */
export default function FieldFrame({ label, hint, error, counter, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? <Text weight="medium">{label}</Text> : null}
      {children}
      {error || hint || counter ? (
        <View className="flex-row justify-end gap-3">
          {error ? (
            <Text role="alert" aria-live="polite" variant="detail" tone="danger" className="flex-1">
              {error}
            </Text>
          ) : (
            <Text variant="detail" className="flex-1">
              {hint}
            </Text>
          )}
          {counter ? <Text variant="detail">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
