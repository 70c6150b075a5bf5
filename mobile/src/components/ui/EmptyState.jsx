import { View } from 'react-native';
import { colors } from '@/styles/theme';
import Text from './Text';

/** Its children are the buttons that say what to do next. */
export default function EmptyState({ icon: Icon, title, body, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <Icon size={40} color={colors.outline} />
      <Text role="heading" variant="section" className="mt-2 text-center">
        {title}
      </Text>
      {body ? (
        <Text tone="muted" className="max-w-sm text-center">
          {body}
        </Text>
      ) : null}
      {children ? <View className="mt-4 w-full max-w-sm gap-3">{children}</View> : null}
    </View>
  );
}
