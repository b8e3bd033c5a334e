import { toApiError } from '../../api/apiErrors';
import { ErrorPlaceholder } from './ErrorPlaceholder';
import { OfflinePlaceholder } from './OfflinePlaceholder';

interface QueryErrorPlaceholderProps {
  query: { error?: unknown; refetch: () => unknown };
}

/** Replaces the content of a query that failed and has no cached data. */
export function QueryErrorPlaceholder({ query }: QueryErrorPlaceholderProps) {
  const retryQuery = () => void query.refetch();
  return toApiError(query.error).kind === 'unreachable' ? (
    <OfflinePlaceholder onRetry={retryQuery} />
  ) : (
    <ErrorPlaceholder onRetry={retryQuery} />
  );
}
