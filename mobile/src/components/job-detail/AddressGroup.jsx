import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '@core/job-status';
import Group from '@/components/ui/Group';
import Notice from '@/components/ui/Notice';
import Row from '@/components/ui/Row';
import Overline from '@/components/ui/Overline';
import Text from '@/components/ui/Text';

function Detail({ label, children }) {
  if (!children) return null;
  return (
    <View>
      <Text variant="detail">{label}</Text>
      <Text selectable>{children}</Text>
    </View>
  );
}

export default function AddressGroup({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTyped = job.lat === null;

  return (
    <Group>
      <View className="gap-2 p-4">
        <Overline role="heading">{t('jobs:editor.address')}</Overline>
        <Text selectable variant="row">
          {job.addressText}
        </Text>
        <Detail label={t('jobs:editor.unit')}>{job.unit}</Detail>
        <Detail label={t('jobs:editor.accessNotes')}>{job.accessNotes}</Detail>
        {isOpen(job.status) && (isTyped || job.approximate) && (
          <Notice tone="warning">
            {isTyped ? t('common:address.typed') : t('common:address.approximate')}
          </Notice>
        )}
      </View>
      {isOpen(job.status) && (
        <Row
          icon={MapPin}
          label={isTyped ? t('trip:pin.open') : t('jobs:pin.move')}
          onPress={() => navigation.navigate('MovePin', { jobId: job.id })}
        />
      )}
    </Group>
  );
}
