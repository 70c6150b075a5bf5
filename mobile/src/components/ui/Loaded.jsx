import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Calls its child with a query's data, and shows the loading or error state until there is some. */
export default function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
