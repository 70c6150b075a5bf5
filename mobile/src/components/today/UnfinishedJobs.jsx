import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import JobSummary from './JobSummary';

const PAGE = 5;

const CHOICES = [
  { command: 'complete', key: 'status:action.complete', variant: 'outline' },
  { command: 'reschedule', key: 'jobs:schedule.move', variant: 'secondary' },
];

function UnfinishedJob({ job, run }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="unfinished-row">
      <Pressable role="button" className="active:opacity-60" onPress={() => run('open', job)}>
        <JobSummary job={job} when={format.day(job.scheduledDate)} />
      </Pressable>
      <View className="flex-row gap-1">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {CHOICES.map(({ command, key, variant }) => (
            <Button
              key={command}
              label={t(key)}
              variant={variant}
              size="small"
              className="max-w-full grow"
              onPress={() => run(command, job)}
            />
          ))}
        </View>
        <IconButton
          icon={CircleX}
          label={t('status:action.cancel')}
          className="-me-3 self-center"
          onPress={() => run('cancel', job)}
        />
      </View>
    </Card>
  );
}

/** Open jobs from earlier days, the latest first. */
export default function UnfinishedJobs({ jobs, run, onLayout }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  return (
    <View className="gap-2" onLayout={onLayout}>
      <Text role="heading" variant="section">
        {t('today:unfinished.title')}
      </Text>
      {jobs.slice(0, limit).map((job) => (
        <UnfinishedJob key={job.id} job={job} run={run} />
      ))}
      {jobs.length > limit && (
        <Button label={t('today:more')} variant="ghost" onPress={() => setLimit(limit + PAGE)} />
      )}
    </View>
  );
}
