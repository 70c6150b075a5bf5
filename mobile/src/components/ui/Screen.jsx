import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/styles/theme';
import Header from './Header';
import OfflineBanner from './OfflineBanner';
import ScrollingContent from './ScrollingContent';

const COLUMN = 'w-full max-w-2xl self-center';

/**
 * The frame of every screen: header, offline banner, content and a pinned footer, clear of the
 * system's bars and the keyboard. With `scroll={false}` the content brings its own list or map.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  footer,
  scroll = true,
  surface = 'page',
  onRefresh,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const canGoBack = !isTab && navigation.canGoBack();

  return (
    <View
      className="flex-1"
      style={{
        backgroundColor: footer ? colors.white : colors[surface],
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={canGoBack ? () => navigation.goBack() : undefined}
        />
        <OfflineBanner />
        <View className="flex-1" style={{ backgroundColor: colors[surface] }}>
          {scroll ? (
            <ScrollingContent onRefresh={onRefresh}>
              <View className={`grow gap-4 p-4 ${COLUMN}`}>{children}</View>
            </ScrollingContent>
          ) : (
            <View className={`flex-1 ${COLUMN}`}>{children}</View>
          )}
        </View>
        {footer ? (
          <View className="border-t border-line">
            <View className={`gap-2 px-4 py-3 ${COLUMN}`}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
