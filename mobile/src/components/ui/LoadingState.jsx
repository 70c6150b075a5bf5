import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/styles/theme';
import Text from './Text';

export default function LoadingState({ label }) {
  const { t } = useTranslation();
  return (
    <View aria-busy className="grow items-center justify-center gap-3 px-6 py-10">
      <ActivityIndicator aria-hidden size="large" color={colors.ink} />
      <Text tone="muted">{label ?? t('common:loading')}</Text>
    </View>
  );
}
