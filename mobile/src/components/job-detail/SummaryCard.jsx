import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StatusChip from '@/components/job/StatusChip';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useCustomerMessage } from '@/hooks/useCustomerMessage';
import { useFormat } from '@/hooks/useFormat';
import { call } from '@/services/outreach';
import PhotoStrip from './PhotoStrip';

/** What the customer wants, and how to reach them. */
export default function SummaryCard({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { writeTo } = useCustomerMessage();
  const { phone } = job.customer;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusChip status={job.status} />
        <Text selectable tone="muted">
          {format.phone(phone)}
        </Text>
      </View>
      {job.request ? (
        <Text selectable variant="row" weight="normal">
          {job.request}
        </Text>
      ) : null}
      {job.photos.length > 0 && <PhotoStrip photos={job.photos} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="secondary"
          className="grow"
          icon={Phone}
          label={t('common:call')}
          onPress={() => call(phone)}
        />
        <Button
          size="small"
          variant="secondary"
          className="grow"
          icon={MessageSquare}
          label={t('jobs:detail.message')}
          onPress={() => writeTo(job)}
        />
      </View>
    </Card>
  );
}
