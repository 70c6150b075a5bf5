import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StatusChip from '@/components/job/StatusChip';
import Group from '@/components/ui/Group';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

export default function HistoryGroup({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Group title={t('jobs:detail.history')}>
      {job.history.map(({ status, at }, index) => (
        <View
          key={index}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3"
        >
          <StatusChip status={status} />
          <Text variant="detail">{format.moment(at)}</Text>
        </View>
      ))}
    </Group>
  );
}
