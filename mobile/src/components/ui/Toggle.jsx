import { Switch, View } from 'react-native';
import { colors } from '@/styles/theme';

/** The look of a switch. SwitchRow takes the touches and speaks for it. */
export default function Toggle({ value }) {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        thumbColor={colors.white}
        trackColor={{ false: colors.outline, true: colors.success }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
