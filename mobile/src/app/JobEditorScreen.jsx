import { useState } from 'react';
import { blankJob } from '@core/job-writes';
import { isDay } from '@core/scheduling';
import WithJob from '@/components/job-detail/WithJob';
import JobForm from '@/components/job-editor/JobForm';
import { useRefusedWrite } from '@/hooks/useOutbox';
import { followUpOf } from '@/utils/job-form-values';

const BLANK = blankJob(null, 0);

/** Edits `jobId`, books `fromJobId` again, mends a refused write, or adds a job on `date`. */
export default function JobEditorScreen({ route: { params = {} } }) {
  const { jobId, fromJobId, refusedWriteId, date } = params;
  // Saving discards the refused write while this screen is still closing.
  const stored = useRefusedWrite(refusedWriteId);
  const [refused, setRefused] = useState(stored);
  if (stored && !refused) setRefused(stored);

  if (refused) return <JobForm key={refused.id} start={refused.job} refused={refused} />;
  if (jobId) {
    return (
      <WithJob asOpened jobId={jobId}>
        {(job) => <JobForm start={job} editedJob={job} />}
      </WithJob>
    );
  }
  if (fromJobId) {
    return (
      <WithJob asOpened jobId={fromJobId}>
        {(job) => <JobForm start={followUpOf(job)} />}
      </WithJob>
    );
  }
  return <JobForm start={{ ...BLANK, scheduledDate: isDay(date) ? date : null }} />;
}
