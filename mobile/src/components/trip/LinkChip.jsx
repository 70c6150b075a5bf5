import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';

export default function LinkChip({ trip }) {
  const { t } = useTranslation();
  return trip.openedAt ? (
    <Chip tone="success" icon={Eye} label={t('trip:link.opened')} />
  ) : (
    <Chip icon={EyeOff} label={t('trip:link.unopened')} />
  );
}
