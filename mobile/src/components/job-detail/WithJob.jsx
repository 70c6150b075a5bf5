import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import Screen from '@/components/ui/Screen';
import { useJob } from '@/hooks/useJobs';

/** Shows `children(job, refetch)`, or a screen that says why there is no job to show. */
export default function WithJob({ jobId, children }) {
  const { t } = useTranslation();
  const { data: job, error, isPending, refetch } = useJob(jobId);
  if (job) return children(job, refetch);
  return (
    <Screen title={t('jobs:detail.title')}>
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {job === null && <EmptyState icon={SearchX} title={t('errors:code.not_found')} />}
    </Screen>
  );
}
