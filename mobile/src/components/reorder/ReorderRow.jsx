import { useContext, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { DragContext } from './drag';

// A browser otherwise works through every row of a long list for each touch and frame.
const SKIPPED_OFF_SCREEN = Platform.select({ web: { contentVisibility: 'auto' } });
const SIZE_WHILE_SKIPPED = Platform.select({ web: { containIntrinsicSize: 'auto 212px' } });
const HIDDEN = { opacity: 0 };
const SLIDING = { transitionProperty: 'transform', transitionDuration: 150 };

/**
 * A row that makes way for the one being dragged. It needs a ReorderHandle inside it, and clips
 * what it holds unless it `overflows`.
 */
export default function ReorderRow({ id, overflows, startsInView, testID, children }) {
  const { store, rows, drop, reveal } = useContext(DragContext);
  const view = useRef(null);
  // A row that was never laid out would be so in mid-scroll, and cost that frame.
  const isLaidOut = useAfterPaint(true, !SKIPPED_OFF_SCREEN);
  const isLifted = useStore(store, ({ lifted }) => lifted?.id === id);
  const shift = useStore(store, ({ lifted, shifts }) => lifted && (shifts[id] ?? 0));

  useEffect(() => {
    rows.set(id, { view: view.current, content: children });
    return () => void rows.delete(id);
  }, [rows, id, children]);
  // Another device may take the job away in mid-drag.
  useEffect(() => () => void drop(id), [drop, id]);

  const isRevealed = useRef(false);
  function revealOnce() {
    if (!isRevealed.current) reveal(view.current);
    isRevealed.current = true;
  }

  // Nothing slides after the drop, when the rows really change places.
  const resting = overflows || !isLaidOut ? null : SKIPPED_OFF_SCREEN;
  const moved = shift === null ? resting : { ...SLIDING, transform: [{ translateY: shift }] };
  return (
    <Animated.View
      ref={view}
      testID={testID}
      onLayout={startsInView ? revealOnce : undefined}
      style={[SIZE_WHILE_SKIPPED, isLifted ? HIDDEN : moved]}
    >
      {children}
    </Animated.View>
  );
}
