import History from 'lucide-react-native/icons/history';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { isOpen } from '@core/job-status';
import ReorderScrollView from '@/components/reorder/ReorderScrollView';
import ScheduleSheet from '@/components/schedule/ScheduleSheet';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useDayPlan } from '@/hooks/useDayPlan';
import { useJobCommands } from '@/hooks/useJobCommands';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRegion } from '@/hooks/useRegion';
import BestOrder from './BestOrder';
import ComingUp from './ComingUp';
import DayList from './DayList';
import DayProgress from './DayProgress';
import EmptyDay from './EmptyDay';
import OutboxNotices from './OutboxNotices';
import UnfinishedJobs from './UnfinishedJobs';

// Room under the last row for the Undo bar.
const CONTENT = { flexGrow: 1, paddingBottom: 72 };

/** Everything under Today's header, once there is something to show. */
export default function Day({ day, onAdd, onRefresh }) {
  const { date, jobs, unfinished, newCount, nextDay } = day;
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const refresh = usePullToRefresh(onRefresh);
  const isDemo = useRegion().data?.isDemo;
  const [moving, setMoving] = useState(null);
  const { stops, finishMinute, findBestOrder } = useDayPlan(jobs);
  const { run, startingJobId } = useJobCommands({ date, jobs, stops }, setMoving);

  const unfinishedTop = useRef(0);
  const noteUnfinishedTop = useCallback(({ nativeEvent }) => {
    unfinishedTop.current = nativeEvent.layout.y;
  }, []);

  const hasWork = jobs.some((job) => isOpen(job.status));
  const canReorder = jobs.filter((job) => job.status === 'scheduled').length > 1;
  const pointsToUnfinished = hasWork && unfinished.length > 0;

  return (
    <ReorderScrollView
      ref={scrollRef}
      testID="day"
      contentContainerStyle={CONTENT}
      refreshControl={<RefreshControl {...refresh} />}
    >
      {jobs.length > 0 && <DayProgress jobs={jobs} finishMinute={finishMinute} />}
      <View className="grow gap-4 p-4">
        <OutboxNotices />
        {(canReorder || pointsToUnfinished) && (
          <View className="-my-3 flex-row flex-wrap">
            {pointsToUnfinished && (
              <Button
                label={t('today:unfinished.link', { number: unfinished.length })}
                icon={History}
                variant="ghost"
                size="small"
                className="-ms-4 max-w-full"
                onPress={() => scrollRef.current.scrollTo({ y: unfinishedTop.current })}
              />
            )}
            {canReorder && <BestOrder date={date} findBestOrder={findBestOrder} />}
          </View>
        )}
        {jobs.length === 0 ? (
          <EmptyDay onAdd={onAdd} />
        ) : (
          <DayList key={date} {...{ jobs, stops, startingJobId, run }} />
        )}
        {jobs.length > 0 && !hasWork && <Notice tone="success" title={t('today:allDone')} />}
        {!hasWork && <ComingUp newCount={newCount} nextDay={nextDay} />}
        {unfinished.length > 0 && (
          <UnfinishedJobs jobs={unfinished} run={run} onLayout={noteUnfinishedTop} />
        )}
        {isDemo && (
          <Text variant="caption" className="text-center">
            {t('common:address.demo')}
          </Text>
        )}
      </View>
      {moving && (
        <ScheduleSheet
          job={moving}
          day={moving.scheduledDate < date ? date : undefined}
          onClose={() => setMoving(null)}
        />
      )}
    </ReorderScrollView>
  );
}
