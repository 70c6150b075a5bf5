import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import JobListRow from '@/components/job-list/JobListRow';
import Button from '@/components/ui/Button';
import ErrorState from '@/components/ui/ErrorState';
import Group from '@/components/ui/Group';
import LoadingState from '@/components/ui/LoadingState';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** A day's jobs, from its `query`, and the way to add one. */
export default function DayAgenda({ day, query: { data: jobs, error, refetch } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();

  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text role="heading" variant="row" weight="semibold">
            {format.day(day, 'long')}
          </Text>
          {jobs && (
            <Text variant="detail">
              {jobs.length > 0 ? t('jobs:count', { count: jobs.length }) : t('jobs:calendar.empty')}
            </Text>
          )}
        </View>
        <Button
          size="small"
          icon={Plus}
          label={t('jobs:add')}
          onPress={() => navigation.navigate('JobEditor', { date: day })}
        />
      </View>
      {!jobs && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {jobs?.length > 0 && (
        <Group>
          {jobs.map((job) => (
            <JobListRow key={job.id} job={job} />
          ))}
        </Group>
      )}
    </View>
  );
}
