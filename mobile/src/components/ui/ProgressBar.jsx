import { View } from 'react-native';
import { colors } from '@/styles/theme';

export default function ProgressBar({ value, max, label, tone = 'black' }) {
  const share = max > 0 ? Math.min(1, value / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      className="h-1 flex-row overflow-hidden rounded-full bg-line"
    >
      <View style={{ width: `${share * 100}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}
