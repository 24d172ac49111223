import type {ReactNode} from 'react';
import {ListSkeleton} from './ListSkeleton';
import {LoadFailure} from './LoadFailure';

interface QueryStateViewProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch: () => unknown};
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading or error state. A failed refetch keeps the data. */
export function QueryStateView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <LoadFailure error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
