import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import Screen from '@/components/ui/Screen';
import { useJob } from '@/hooks/useJobs';

/**
 * Shows `children(job, refetch)`, or a screen that says why there is no job to show. With
 * `asOpened` it keeps the job as first seen, so that a form outlives a deletion on another device.
 */
export default function WithJob({ jobId, asOpened = false, children }) {
  const { t } = useTranslation();
  const { data: job, error, isPending, refetch } = useJob(jobId);
  const [opened, setOpened] = useState(null);
  if (asOpened && job && !opened) setOpened(job);
  if (opened ?? job) return children(opened ?? job, refetch);
  return (
    <Screen title={t('jobs:detail.title')}>
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {job === null && <EmptyState icon={SearchX} title={t('errors:code.not_found')} />}
    </Screen>
  );
}
