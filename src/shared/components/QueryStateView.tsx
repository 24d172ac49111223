import type {ReactNode} from 'react';
import type {QueryState} from '../api/queryState';
import {ListSkeleton, type SkeletonVariant} from './ListSkeleton';
import {LoadFailure} from './LoadFailure';

interface QueryStateViewProps<Data> {
  query: QueryState<Data>;
  skeletonCards: SkeletonVariant[];
  /** For one section of a screen: a failure is a notice instead of a full-height message. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, offline, error or not-found state. */
export function QueryStateView<Data>({
  query: {data, errorReason, refetch},
  skeletonCards,
  isInline,
  children,
}: QueryStateViewProps<Data>): ReactNode {
  if (data !== undefined) {
    return children(data);
  }
  if (errorReason === null) {
    return <ListSkeleton cards={skeletonCards} />;
  }
  return (
    <LoadFailure
      errorReason={errorReason}
      isInline={isInline}
      onRetry={refetch}
    />
  );
}
