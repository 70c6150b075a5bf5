import { View } from 'react-native';
import { isolate } from '@core/format';
import StatusChip from '@/components/job/StatusChip';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { shortAddress } from '@/utils/short-address';
import JobHandle from './JobHandle';

export default function FinishedJob({ job, run }) {
  const format = useFormat();
  return (
    <JobHandle
      job={job}
      run={run}
      className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 px-4 py-2"
    >
      <View className="min-w-[55%] flex-1">
        <Text tone="muted" weight="medium" numberOfLines={1}>
          {job.customer.name}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {format.window(job.windowStart, job.windowEnd)} · {isolate(shortAddress(job))}
        </Text>
      </View>
      <View className="max-w-full">
        <StatusChip status={job.status} />
      </View>
    </JobHandle>
  );
}
