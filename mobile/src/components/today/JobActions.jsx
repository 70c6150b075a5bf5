import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { actionsFor } from '@core/job-status';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';

const MAIN_ACTIONS = {
  start: { key: 'status:action.start', icon: Play },
  arrive: { key: 'status:action.arrive', icon: MapPinCheck },
  complete: { key: 'status:action.complete', icon: Check },
};

// Narrow enough to share a small screen's line with More, and still high enough for a glove.
const PLAIN = { size: 'small', style: { minHeight: 56 } };

const SECOND_TAP_MS = 600;

/** The next job slides under the thumb that completed the last, where a double tap would start it. */
function useHasJustBecomeNext(isNext) {
  const [wasNext, setWasNext] = useState(isNext);
  useEffect(() => {
    if (wasNext === isNext) return undefined;
    const timer = setTimeout(setWasNext, SECOND_TAP_MS, isNext);
    return () => clearTimeout(timer);
  }, [wasNext, isNext]);
  return isNext && !wasNext;
}

/** An open job's next step, and Route. They wrap under each other when the text is large. */
export default function JobActions({ job, isNext, isRaised, isStarting, run }) {
  const { t } = useTranslation();
  const hasJustBecomeNext = useHasJustBecomeNext(isNext);
  const [action] = actionsFor(job.status);
  const { key, icon } = MAIN_ACTIONS[action];
  const look = (Icon) => (isRaised ? { size: 'large', icon: Icon } : PLAIN);
  return (
    <View className="flex-row gap-1">
      <View className="flex-1 flex-row flex-wrap gap-2">
        <Button
          {...look(icon)}
          label={t(key)}
          variant={isRaised ? 'primary' : 'outline'}
          busy={isStarting}
          disabled={hasJustBecomeNext}
          className="max-w-full grow-[4]"
          onPress={() => run(action, job)}
        />
        <Button
          {...look(Navigation)}
          label={t('status:action.route')}
          variant="secondary"
          className="max-w-full grow"
          onPress={() => run('route', job)}
        />
      </View>
      {!isRaised && (
        <IconButton
          icon={Ellipsis}
          label={t('today:more')}
          className="-me-3 self-center"
          onPress={() => run('menu', job)}
        />
      )}
    </View>
  );
}
