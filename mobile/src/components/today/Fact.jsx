import { View } from 'react-native';
import Text from '@/components/ui/Text';
import { colors } from '@/styles/theme';

/** A line of small print behind an icon. */
export default function Fact({ icon: Icon, tone = 'muted', className = '', ...text }) {
  return (
    <View className={`flex-row gap-2 ${className}`}>
      <View className="pt-0.5">
        <Icon size={16} color={colors[tone]} />
      </View>
      <Text variant="detail" tone={tone} className="shrink" {...text} />
    </View>
  );
}
