import type {ReactNode} from 'react';
import type {QueryState} from '../api/queryState';
import {DetailSkeleton} from './DetailSkeleton';
import {QueryStateView} from './QueryStateView';
import {Screen} from './Screen';

interface DetailStateViewProps<Data> {
  query: QueryState<Data>;
  /** Renders the whole screen, usually a `DetailLayout`. */
  children: (data: Data) => ReactNode;
}

/** Gives a detail screen a back button while it has no data to show. */
export function DetailStateView<Data>({
  query,
  children,
}: DetailStateViewProps<Data>): ReactNode {
  if (query.data === undefined && query.errorReason === null) {
    return <DetailSkeleton />;
  }
  const content = (
    <QueryStateView query={query} skeletonCards={[]}>
      {children}
    </QueryStateView>
  );
  return query.data === undefined ? <Screen>{content}</Screen> : content;
}
