import { Pressable, View } from 'react-native';
import Text from './Text';

const LOOK = 'gap-3 rounded-2xl border border-line bg-white p-4';
const SHADOW = { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' };

export default function Card({ title, action, onPress, className = '', children, ...props }) {
  const content = (
    <>
      {title ? (
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="row" weight="semibold" className="flex-1">
            {title}
          </Text>
          {action ? <View className="-my-2 -me-2">{action}</View> : null}
        </View>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${LOOK} active:bg-soft ${className}`}
      style={SHADOW}
      {...props}
    >
      {content}
    </Pressable>
  ) : (
    <View className={`${LOOK} ${className}`} style={SHADOW} {...props}>
      {content}
    </View>
  );
}
