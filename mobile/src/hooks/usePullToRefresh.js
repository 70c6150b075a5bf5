import { useState } from 'react';

/** Props for a list that spins only for the owner's own pull, not for background refreshes. */
export function usePullToRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    Promise.resolve(refetch()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
