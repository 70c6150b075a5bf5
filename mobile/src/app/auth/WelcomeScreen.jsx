import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Wordmark from '@/components/brand/Wordmark';
import LanguageSheet from '@/components/settings/LanguageSheet';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  // New and returning owners take the same two steps.
  const signIn = () => navigation.navigate('SignIn');

  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top }}>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <IconButton
          icon={Globe}
          variant="onDark"
          label={t('settings:language.title')}
          className="m-2 self-end"
          onPress={() => setChoosingLanguage(true)}
        />
        <View className="grow items-center justify-center gap-4 px-6 pb-6">
          <Wordmark />
          <Text variant="row" weight="normal" tone="dim" className="max-w-xs text-center">
            {t('auth:tagline')}
          </Text>
        </View>
        <View
          className="w-full max-w-2xl gap-4 self-center rounded-t-[56px] bg-white px-6 pt-12"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <Button size="large" label={t('auth:start')} onPress={signIn} />
          <Button size="large" variant="outline" label={t('auth:signIn')} onPress={signIn} />
        </View>
      </ScrollView>
      {isChoosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </View>
  );
}
