import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { colors } from '@/styles/theme';
import DirectionalIcon from './DirectionalIcon';
import RowLabel from './RowLabel';
import Text from './Text';

const LAYOUT = 'min-h-[56px] flex-row items-center gap-3 px-4 py-3';

export default function Row({ value, busy = false, onPress, ...label }) {
  const content = (
    <>
      <RowLabel {...label} />
      {value ? (
        <Text tone="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={busy}
      onPress={onPress}
      className={`${LAYOUT} active:bg-soft`}
    >
      {content}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <DirectionalIcon icon={ChevronRight} size={20} color={colors.outline} />
      )}
    </Pressable>
  );
}
