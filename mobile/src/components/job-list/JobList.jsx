import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import ErrorState from '@/components/ui/ErrorState';
import LoadingState from '@/components/ui/LoadingState';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

const Divider = () => <View className="h-px bg-line" />;

/** The jobs of a query, full height, with its loading, error and `empty` states. */
export default function JobList({
  query: { data: jobs, error, refetch },
  renderJob,
  header,
  empty,
}) {
  const refresh = usePullToRefresh(refetch);
  if (!jobs) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <FlashList
      data={jobs}
      keyExtractor={(job) => job.id}
      renderItem={({ item }) => renderJob(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="pt-16">{empty}</View>}
      ListFooterComponent={jobs.length > 0 ? Divider : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new request belongs in view at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refresh}
    />
  );
}
