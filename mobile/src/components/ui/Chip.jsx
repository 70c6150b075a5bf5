import { View } from 'react-native';
import { tones } from '@/styles/theme';
import Text from './Text';

/** A pill that states something. For one that can be pressed, see ChoiceChip. */
export default function Chip({ label, tone = 'neutral', icon: Icon }) {
  const { ground, text } = tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-3 py-1"
      style={{ backgroundColor: ground }}
    >
      {Icon && <Icon size={14} color={text} />}
      <Text variant="detail" weight="medium" className="shrink" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}
