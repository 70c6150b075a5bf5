import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';
import Text from './Text';

/** The black bar. `actions` are IconButtons with the `onDark` variant. */
export default function Header({ title, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-black" style={{ paddingTop: top }}>
      <View className="min-h-[64px] w-full max-w-2xl flex-row items-center self-center px-1 py-2">
        {onBack && (
          <IconButton
            directional
            icon={ArrowLeft}
            label={t('common:back')}
            variant="onDark"
            onPress={onBack}
          />
        )}
        <View className={`flex-1 ${onBack ? 'px-1' : 'px-3'}`}>
          <Text
            role="heading"
            variant={onBack ? 'section' : 'title'}
            weight="bold"
            tone="white"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" tone="dim" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}
