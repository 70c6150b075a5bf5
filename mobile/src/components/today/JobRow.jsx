import Truck from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '@core/job-status';
import Fact from './Fact';
import FinishedJob from './FinishedJob';
import OpenJob from './OpenJob';

// A browser otherwise works through every row of a long day for each touch and frame.
// It clips, so the next job, which has a shadow, goes without.
const SKIPPED_OFF_SCREEN = 'web:[content-visibility:auto] web:[contain-intrinsic-size:auto_212px]';

/** A job with the drive that leads to it. */
function JobRow({ driveMinutes, ...props }) {
  const { t } = useTranslation();
  const { job, isNext, run } = props;
  return (
    <View testID="job-row" className={`gap-2 pb-2 ${isNext ? '' : SKIPPED_OFF_SCREEN}`}>
      {driveMinutes && (
        <Fact icon={Truck} className="px-4">
          {t('today:drive', { minutes: driveMinutes })}
        </Fact>
      )}
      {isOpen(job.status) ? <OpenJob {...props} /> : <FinishedJob job={job} run={run} />}
    </View>
  );
}

export default memo(JobRow);
