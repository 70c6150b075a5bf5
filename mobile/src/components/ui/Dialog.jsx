import { ScrollView, View } from 'react-native';
import { colors } from '@/styles/theme';
import Overlay from './Overlay';
import Text from './Text';

/** A centred question. Most callers want `ask` or `confirm` from services/dialog instead. */
export default function Dialog({ title, body, icon: Icon, danger = false, onClose, children }) {
  return (
    <Overlay title={title} onClose={onClose}>
      <View className="flex-1 items-center justify-center bg-black/50 px-4 py-12">
        <View className="max-h-full w-full max-w-md rounded-xl bg-white">
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-5 p-6">
              <View className="items-center gap-2">
                {Icon && <Icon size={40} color={danger ? colors.danger : colors.ink} />}
                <Text role="heading" variant="section" weight="bold" className="text-center">
                  {title}
                </Text>
                {body ? (
                  <Text tone="muted" className="text-center">
                    {body}
                  </Text>
                ) : null}
              </View>
              <View className="gap-2">{children}</View>
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}
