import { memo } from 'react';
import { View } from 'react-native';
import TripEta from '@/components/trip/TripEta';
import { useFormat } from '@/hooks/useFormat';
import JobActions from './JobActions';
import JobBrief from './JobBrief';
import JobHandle from './JobHandle';
import JobSummary from './JobSummary';
import LateWarning from './LateWarning';
import Shortcuts from './Shortcuts';

const RAISED = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.12)' };

// The forecast changes every minute, and these two do not depend on it.
const Actions = memo(JobActions);

const Details = memo(function Details({ job, isNext, run }) {
  const format = useFormat();
  return (
    <JobHandle job={job} run={run} className="px-4 pb-3 pt-4">
      <JobSummary job={job} when={format.window(job.windowStart, job.windowEnd)} isNext={isNext} />
    </JobHandle>
  );
});

/** A job still to be done. The next one is raised, and says more. */
export default function OpenJob({ job, isNext, isStarting, lateMinutes, run }) {
  return (
    <View
      className={`rounded-2xl bg-white ${isNext ? 'border-2 border-black' : 'border border-line'}`}
      style={isNext && RAISED}
    >
      <Details job={job} isNext={isNext} run={run} />
      <View className="gap-3 px-4 pb-4">
        {job.status === 'en_route' && <TripEta jobId={job.id} />}
        {lateMinutes > 0 && <LateWarning minutes={lateMinutes} onPress={() => run('late', job)} />}
        <Actions job={job} isNext={isNext} isStarting={isStarting} run={run} />
        {isNext && <JobBrief job={job} onPress={() => run('open', job)} />}
      </View>
      {isNext && <Shortcuts job={job} run={run} />}
    </View>
  );
}
