import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

const MARGIN = 8;

/** Holds a function that scrolls a view of the content to the top of the screen. */
export const ScrollToTop = createContext(() => {});

export default function ScrollingContent({ ref, onRefresh, children }) {
  const refresh = usePullToRefresh(onRefresh);
  const scroller = useRef(null);
  const content = useRef(null);
  useImperativeHandle(ref, () => scroller.current, []);

  const scrollToTop = useCallback((view) => {
    view?.measureLayout(content.current, (x, y) =>
      scroller.current?.scrollTo({ y: y - MARGIN, animated: false }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={onRefresh && <RefreshControl {...refresh} />}
    >
      <View ref={content} collapsable={false} className="grow">
        <ScrollToTop value={scrollToTop}>{children}</ScrollToTop>
      </View>
    </ScrollView>
  );
}
