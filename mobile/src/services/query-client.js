import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave, removeOldestQuery } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

const always = () => true;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Failing, rather than pausing, lets a screen with nothing stored say what is wrong.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15_000,
      gcTime: KEEP_MS,
      retry: (failures, error) => failures < 1 && !(error.response?.status < 500),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'server-data',
    retry: removeOldestQuery,
  }),
  maxAge: Infinity,
  buster: Constants.expoConfig.version,
  dehydrateOptions: {
    // Unlike the default, this keeps data whose latest refresh failed: that is when it is needed.
    // A query's `meta.persist` is false, or a test of its data.
    shouldDehydrateQuery: ({ state, meta: { persist = always } = {} }) =>
      state.data !== undefined &&
      persist &&
      persist(state.data) &&
      Date.now() - state.dataUpdatedAt < KEEP_MS,
  },
};

export async function forgetServerData() {
  queryClient.clear();
  // Saves are throttled: this one replaces any that still waits with the old data.
  void persistQueryClientSave({ queryClient, ...persistOptions });
  await persistOptions.persister.removeClient();
}
