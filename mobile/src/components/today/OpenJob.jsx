import { View } from 'react-native';
import TripEta from '@/components/trip/TripEta';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useFormat } from '@/hooks/useFormat';
import JobActions from './JobActions';
import JobBrief from './JobBrief';
import JobHandle from './JobHandle';
import JobSummary from './JobSummary';
import LateWarning from './LateWarning';
import ShareAgain from './ShareAgain';
import Shortcuts from './Shortcuts';

const RAISED = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.12)' };

function Details({ job, isNext, run }) {
  const format = useFormat();
  return (
    <JobHandle job={job} run={run} className="px-4 pb-3 pt-4">
      <JobSummary job={job} when={format.window(job.windowStart, job.windowEnd)} isNext={isNext} />
    </JobHandle>
  );
}

/** A job still to be done. The next one is raised, and says more. */
export default function OpenJob({ job, isNext, isStarting, lateMinutes, run }) {
  // It grows a frame late, so that the tap on the last job's Complete is answered first.
  const isRaised = useAfterPaint(isNext) && isNext;
  return (
    <View
      className={`rounded-2xl bg-white ${isRaised ? 'border-2 border-black' : 'border border-line'}`}
      style={isRaised && RAISED}
    >
      <Details job={job} isNext={isRaised} run={run} />
      <View className="gap-3 px-4 pb-4">
        {job.status === 'en_route' && <TripEta job={job} />}
        {lateMinutes > 0 && <LateWarning minutes={lateMinutes} onPress={() => run('late', job)} />}
        <JobActions
          job={job}
          isNext={isNext}
          isRaised={isRaised}
          isStarting={isStarting}
          run={run}
        />
        {job.status === 'en_route' && <ShareAgain job={job} run={run} />}
        {isRaised && <JobBrief job={job} onPress={() => run('open', job)} />}
      </View>
      {isRaised && <Shortcuts job={job} run={run} />}
    </View>
  );
}
