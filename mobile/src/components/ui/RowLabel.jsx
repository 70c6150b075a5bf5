import { View } from 'react-native';
import { colors } from '@/styles/theme';
import Text from './Text';

/** The icon and text at the start of a Row or a SwitchRow. */
export default function RowLabel({ icon: Icon, label, detail, danger = false }) {
  return (
    <>
      {Icon && <Icon size={22} color={danger ? colors.danger : colors.muted} />}
      <View className="flex-1">
        <Text variant="row" weight="normal" tone={danger ? 'danger' : 'ink'}>
          {label}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </>
  );
}
