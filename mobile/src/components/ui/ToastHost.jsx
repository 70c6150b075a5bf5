import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors } from '@/styles/theme';
import Text from './Text';

function ToastCard({ icon: Icon, color, text1, text2, isVisible }) {
  if (!isVisible) return null;
  return (
    <View
      role="status"
      className="w-[92%] max-w-md flex-row gap-3 rounded-xl bg-night px-4 py-3"
      style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' }}
    >
      <Icon size={24} color={color} />
      <View className="flex-1">
        <Text weight="semibold" tone="white">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="detail" tone="white">
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const CONFIG = {
  success: (toast) => <ToastCard {...toast} icon={CircleCheck} color={colors.successSoft} />,
  error: (toast) => <ToastCard {...toast} icon={CircleAlert} color={colors.dangerSoft} />,
  info: (toast) => <ToastCard {...toast} icon={Info} color={colors.infoSoft} />,
};

// Toasts sit under the header and let touches through, so that they never block a button.
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View className="toast-layer pointer-events-none absolute inset-0">
      <Toast config={CONFIG} topOffset={top + 72} swipeable={false} />
    </View>
  );
}
