import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import ReorderHandle, { DRAG_AFTER_MS } from '@/components/reorder/ReorderHandle';

// Having a handler keeps the release of a long press from counting as a tap.
const leaveToDrag = () => {};

/** The part of a row that opens the job on a tap, and lifts the row on a long press. */
export default function JobHandle({ job, run, className = '', children }) {
  const { t } = useTranslation();
  const reorder = (ids) => run('reorder', ids);
  return (
    <ReorderHandle id={job.id} onReorder={reorder}>
      <Pressable
        role="button"
        accessibilityActions={[
          { name: 'moveUp', label: t('today:moveUp') },
          { name: 'moveDown', label: t('today:moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => run(nativeEvent.actionName, job)}
        onPress={() => run('open', job)}
        onLongPress={leaveToDrag}
        delayLongPress={DRAG_AFTER_MS}
        className={`active:opacity-60 ${className}`}
      >
        {children}
      </Pressable>
    </ReorderHandle>
  );
}
