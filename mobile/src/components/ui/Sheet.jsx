import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DialogHost from './DialogHost';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

/** A bottom sheet, shown while it is mounted. With `scroll={false}` it is tall, for a list. */
export default function Sheet({ title, onClose, footer, scroll = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: insets.top + 24 }}>
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <View
          className={`w-full max-w-2xl shrink self-center rounded-t-2xl bg-white ${scroll ? '' : 'h-[85%]'}`}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
          <View className="flex-row items-center pe-1 ps-4">
            <Text role="heading" variant="section" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('common:close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-4 pb-4 pt-2">{children}</View>
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
        </View>
      </View>
      <DialogHost />
    </Overlay>
  );
}
