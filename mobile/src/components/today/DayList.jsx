import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import { useDayRows } from '@/hooks/useDayRows';
import JobRow from './JobRow';

/** The day's jobs in order. */
export default function DayList({ jobs, stops, startingJobId, run }) {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const { rows, foldable } = useDayRows({ jobs, stops, startingJobId, isUnfolded });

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
      <View className="web:block">
        {rows.map((row) => (
          <JobRow key={row.job.id} {...row} run={run} />
        ))}
      </View>
    </View>
  );
}
