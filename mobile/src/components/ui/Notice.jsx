import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { tones } from '@/styles/theme';
import Button from './Button';
import Text from './Text';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** A tinted message. `action` is the props of a small Button. */
export default function Notice({ tone = 'info', icon, title, action, className = '', children }) {
  const { ground, text } = tones[tone];
  const Icon = icon ?? ICONS[tone];
  const isUrgent = tone === 'warning' || tone === 'danger';
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-3 rounded-xl p-4 ${className}`}
      style={{ backgroundColor: ground }}
    >
      <Icon size={20} color={text} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text weight="semibold" className="-mt-0.5">
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="detail" tone="ink">
            {children}
          </Text>
        ) : null}
        {action ? (
          <Button
            size="small"
            variant="outline"
            className="mt-2 max-w-full self-start"
            {...action}
          />
        ) : null}
      </View>
    </View>
  );
}
