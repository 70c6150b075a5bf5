import { hashKey, notifyManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { businessQuery } from '@/services/business';
import { queryClient } from '@/services/query-client';

const cache = queryClient.getQueryCache();
const hash = hashKey(businessQuery.queryKey);
const readBusiness = () => cache.get(hash)?.state.data;

function subscribe(onChange) {
  // The cache also speaks in the middle of a render.
  const notify = notifyManager.batchCalls(onChange);
  return cache.subscribe(({ query }) => query.queryHash === hash && notify());
}

export const useBusinessQuery = () => useQuery(businessQuery);

/**
 * The owner's business. Screens past Business Setup are only mounted once it is loaded. Every row
 * asks for it, so it is read straight from the cache: useAppStage keeps it fresh.
 */
export const useBusiness = () => useSyncExternalStore(subscribe, readBusiness);
