import { useTranslation } from 'react-i18next';
import JobListRow from '@/components/job-list/JobListRow';
import Group from '@/components/ui/Group';
import { useCustomerJobs } from '@/hooks/useJobs';

// Search finds the rest.
const SHOWN = 10;

export default function OtherJobs({ job }) {
  const { t } = useTranslation();
  const { data: jobs = [] } = useCustomerJobs(job.customerId);
  const others = jobs.filter(({ id }) => id !== job.id).slice(0, SHOWN);
  if (others.length === 0) return null;
  return (
    <Group title={t('jobs:detail.otherJobs')}>
      {others.map((other) => (
        <JobListRow key={other.id} dated job={other} />
      ))}
    </Group>
  );
}
