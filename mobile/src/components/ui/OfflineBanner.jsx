import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '@/stores/connection';
import { colors } from '@/styles/theme';
import Text from './Text';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const offline = useConnection((connection) => connection.offline);
  if (!offline) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warningSoft px-4 py-2"
    >
      <CloudOff size={18} color={colors.warning} />
      <Text variant="detail" tone="warning" weight="medium" className="shrink">
        {t('common:offline')}
      </Text>
    </View>
  );
}
