import type { ReactNode } from 'react';
import { isUnreachable, toApiError } from '../services/apiError';
import { ErrorState, OfflineState } from './EmptyState';
import type { IconName } from './Icon';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  /** The result of an RTK Query hook. */
  query: { data?: Data; currentData?: Data; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  offlineIcon?: IconName;
  /** Renders the offline and error states as one card row. */
  isCompact?: boolean;
}

/** Renders a query's data when it has any, else its offline, error or loading state. */
export function QueryState<Data>({
  query,
  children,
  skeleton,
  offlineIcon,
  isCompact,
}: QueryStateProps<Data>) {
  // `data` can belong to earlier arguments, and must not stand in for a request that failed.
  const data = query.error ? query.currentData : query.data;
  if (data !== undefined) return children(data);
  if (!query.error) return skeleton ?? <SkeletonList rowCount={isCompact ? 2 : 4} />;
  return isUnreachable(toApiError(query.error)) ? (
    <OfflineState icon={offlineIcon} onRetry={query.refetch} isCompact={isCompact} />
  ) : (
    <ErrorState onRetry={query.refetch} isCompact={isCompact} />
  );
}
