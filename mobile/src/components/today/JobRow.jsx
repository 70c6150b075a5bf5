import Truck from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '@core/job-status';
import ReorderRow from '@/components/reorder/ReorderRow';
import Fact from './Fact';
import FinishedJob from './FinishedJob';
import OpenJob from './OpenJob';

/** A job with the drive that leads to it. */
function JobRow({ driveMinutes, startsInView, ...props }) {
  const { t } = useTranslation();
  const { job, isNext, run } = props;
  return (
    <ReorderRow id={job.id} testID="job-row" overflows={isNext} startsInView={startsInView}>
      <View className="gap-2 pb-2">
        {driveMinutes && (
          <Fact icon={Truck} className="px-4">
            {t('today:drive', { minutes: driveMinutes })}
          </Fact>
        )}
        {isOpen(job.status) ? <OpenJob {...props} /> : <FinishedJob job={job} run={run} />}
      </View>
    </ReorderRow>
  );
}

export default memo(JobRow);
