import { useContext, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { DragContext } from './drag';

export const DRAG_AFTER_MS = 350;

function dragGesture({ fingerY, lift, drop }, id, onReorder) {
  const letGo = (isFinished) => drop(id, isFinished ? onReorder : undefined);
  return Gesture.Pan()
    .activateAfterLongPress(DRAG_AFTER_MS)
    .onStart(({ absoluteY }) => {
      fingerY.set(absoluteY);
      scheduleOnRN(lift, id, absoluteY);
    })
    .onUpdate(({ absoluteY }) => fingerY.set(absoluteY))
    .onEnd((_, isFinished) => scheduleOnRN(letGo, isFinished));
}

/** A long press on its child lifts row `id`. `onReorder(ids)` hears the order it is dropped in. */
export default function ReorderHandle({ id, onReorder, children }) {
  const drag = useContext(DragContext);
  const gesture = useMemo(() => dragGesture(drag, id, onReorder), [drag, id, onReorder]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
