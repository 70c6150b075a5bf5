import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import Button from '@/components/ui/Button';
import { useDayRows } from '@/hooks/useDayRows';
import { useJobWrites } from '@/hooks/useJobWrites';
import { DRAG_AFTER_MS } from './JobHandle';
import JobRow from './JobRow';

/** The day's jobs in order. `scrollRef` lets a drag scroll the screen. */
export default function DayList({ date, jobs, stops, startingJobId, run, scrollRef }) {
  const { t } = useTranslation();
  const { reorderDay } = useJobWrites();
  const [isUnfolded, setUnfolded] = useState(false);
  const { rows, foldable } = useDayRows({ jobs, stops, startingJobId, isUnfolded });

  const renderRow = useCallback(({ item: { id, ...row } }) => <JobRow {...row} run={run} />, [run]);

  function saveOrder({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex)
      reorderDay(
        date,
        data.map(({ id }) => id),
      );
  }

  return (
    <View className="gap-2">
      {foldable > 0 && (
        <Button
          label={t('today:finished', { number: foldable })}
          icon={isUnfolded ? ChevronUp : ChevronDown}
          variant="secondary"
          size="small"
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
      <Sortable.Grid
        customHandle
        data={rows}
        renderItem={renderRow}
        onDragEnd={saveOrder}
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_AFTER_MS}
        dragActivationFailOffset={10}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        itemsLayoutTransitionMode="reorder"
        itemEntering={null}
        itemExiting={null}
      />
    </View>
  );
}
