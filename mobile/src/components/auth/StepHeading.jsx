import { View, useWindowDimensions } from 'react-native';
import Text from '@/components/ui/Text';
import { colors } from '@/styles/theme';

// Below this height, the icon would push the field under the keyboard.
const ROOM_FOR_ICON = 780;

export default function StepHeading({ icon: Icon, title, body, children }) {
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-2 py-2">
      {height >= ROOM_FOR_ICON && <Icon size={72} strokeWidth={1.5} color={colors.ink} />}
      <Text role="heading" variant="display" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {body}
      </Text>
      {children}
    </View>
  );
}
