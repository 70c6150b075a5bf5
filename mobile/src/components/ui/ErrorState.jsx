import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage } from '@/services/request-errors';
import { colors } from '@/styles/theme';
import Button from './Button';
import Text from './Text';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <CircleAlert size={40} color={colors.danger} />
      <Text role="alert" tone="danger" className="max-w-sm text-center">
        {errorMessage(error)}
      </Text>
      <Button label={t('common:retry')} variant="outline" onPress={() => onRetry()} />
    </View>
  );
}
