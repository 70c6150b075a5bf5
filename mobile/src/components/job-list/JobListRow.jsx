import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import StatusChip from '@/components/job/StatusChip';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { shortAddress } from '@/utils/short-address';

/** A job in a list that opens it. Its time leads, or with `dated` its day. */
export default function JobListRow({ job, dated = false }) {
  const navigation = useNavigation();
  const format = useFormat();
  const when = dated
    ? job.scheduledDate && format.day(job.scheduledDate, 'dated')
    : format.window(job.windowStart, job.windowEnd);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.push('JobDetail', { jobId: job.id })}
      className="gap-0.5 bg-white px-4 py-3 active:bg-soft"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold">{when || job.customer.name}</Text>
        <StatusChip status={job.status} />
      </View>
      {when ? <Text numberOfLines={1}>{job.customer.name}</Text> : null}
      <Text variant="detail" numberOfLines={1}>
        {[shortAddress(job), job.request].filter(Boolean).join(' · ')}
      </Text>
    </Pressable>
  );
}
