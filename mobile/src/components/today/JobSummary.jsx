import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPlaced } from '@core/day-plan/day';
import StatusChip from '@/components/job/StatusChip';
import Text from '@/components/ui/Text';
import { useIsJobWaiting } from '@/hooks/useOutbox';
import { shortAddress } from '@/utils/short-address';
import Fact from './Fact';

/** When, who and where, with a warning if the pin cannot be trusted. `when` is already formatted. */
export default function JobSummary({ job, when, isNext = false }) {
  const { t } = useTranslation();
  const isWaiting = useIsJobWaiting(job.id);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text
          variant={isNext ? 'title' : 'body'}
          weight="bold"
          maxFontSizeMultiplier={isNext ? 1.5 : 2}
          className="max-w-full"
        >
          {when}
        </Text>
        <StatusChip status={job.status} />
      </View>
      <View>
        <Text variant={isNext ? 'section' : 'row'} numberOfLines={2}>
          {job.customer.name}
        </Text>
        <Text variant={isNext ? 'row' : 'body'} weight="normal" tone="muted" numberOfLines={2}>
          {shortAddress(job)}
        </Text>
      </View>
      {(job.approximate || !isPlaced(job)) && (
        <Fact icon={MapPinOff} tone="warning">
          {isPlaced(job) ? t('common:address.approximate') : t('today:noPin')}
        </Fact>
      )}
      {isWaiting && <Fact icon={CloudUpload}>{t('today:outbox.jobWaiting')}</Fact>}
    </View>
  );
}
