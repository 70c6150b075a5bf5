import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Text from '@/components/ui/Text';
import { APP_NAME, colors } from '@/styles/theme';

/** A map pin that is also a clock, over the app's name. The icon is the same drawing: assets/mark.svg. */
export default function Wordmark() {
  return (
    <View className="items-center gap-3">
      <Svg
        width={104}
        height={104}
        viewBox="0 0 96 96"
        fill="none"
        stroke={colors.white}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M48 86C48 86 19 62 19 39a29 29 0 0 1 58 0c0 23-29 47-29 47Z" />
        <Path d="M48 25v15l11 7" />
      </Svg>
      <Text
        role="heading"
        variant="display"
        weight="bold"
        tone="white"
        className="text-center tracking-tight"
      >
        {APP_NAME}
      </Text>
    </View>
  );
}
