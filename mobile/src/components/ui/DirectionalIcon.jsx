import { View } from 'react-native';
import { useIsRightToLeft } from '@/hooks/useIsRightToLeft';

/** An arrow or chevron that points the other way in a right-to-left layout. */
export default function DirectionalIcon({ icon: Icon, ...props }) {
  const scaleX = useIsRightToLeft() ? -1 : 1;
  return (
    <View style={{ transform: [{ scaleX }] }}>
      <Icon {...props} />
    </View>
  );
}
