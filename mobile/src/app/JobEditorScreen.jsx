import { useState } from 'react';
import { blankJob } from '@core/job-writes';
import WithJob from '@/components/job-detail/WithJob';
import JobForm from '@/components/job-editor/JobForm';
import { useRefusedWrite } from '@/hooks/useOutbox';
import { followUpOf } from '@/utils/job-form-values';

const BLANK = blankJob(null, 0);

/** Edits `jobId`, books `fromJobId` again, mends a refused write, or adds a job on `date`. */
export default function JobEditorScreen({ route: { params = {} } }) {
  const { jobId, fromJobId, refusedWriteId, date = null } = params;
  // Saving discards the refused write while this screen is still closing.
  const [refused] = useState(useRefusedWrite(refusedWriteId));

  if (refused) return <JobForm start={refused.job} refused={refused} />;
  if (jobId) {
    return <WithJob jobId={jobId}>{(job) => <JobForm start={job} editedJob={job} />}</WithJob>;
  }
  if (fromJobId) {
    return <WithJob jobId={fromJobId}>{(job) => <JobForm start={followUpOf(job)} />}</WithJob>;
  }
  return <JobForm start={{ ...BLANK, scheduledDate: date }} />;
}
