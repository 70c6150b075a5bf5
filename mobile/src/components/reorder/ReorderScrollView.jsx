import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { DragContext, createDrag } from './drag';

const RAISED = { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)' };

function FloatingCopy({ lifted: { startY, place, content }, fingerY }) {
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: fingerY.get() - startY }, { scale: 1.02 }],
  }));
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center overflow-hidden">
      <Animated.View testID="lifted-row" style={[place, following]}>
        <View className="rounded-2xl bg-page" style={RAISED}>
          {content}
        </View>
      </Animated.View>
    </View>
  );
}

function LiftedRow({ drag }) {
  const lifted = useStore(drag.store, (state) => state.lifted);
  return lifted && <FloatingCopy lifted={lifted} fingerY={drag.fingerY} />;
}

/** A scroll view whose ReorderRows can be dragged into another order. */
export default function ReorderScrollView({ ref, children, ...props }) {
  const fingerY = useSharedValue(0);
  const [drag] = useState(() => createDrag(fingerY));
  const viewport = useRef(null);
  const scroller = useRef(null);
  // A row's first layout event can come before an ordinary effect has run.
  useLayoutEffect(() => drag.attach({ viewport, scroller }), [drag]);
  useImperativeHandle(ref, () => scroller.current, []);

  return (
    <DragContext value={drag}>
      <View ref={viewport} collapsable={false} className="flex-1">
        <ScrollView ref={scroller} {...props}>
          {children}
        </ScrollView>
        <LiftedRow drag={drag} />
      </View>
    </DragContext>
  );
}
