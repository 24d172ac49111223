import type {ReactNode} from 'react';
import type {QueryState} from '../api/queryState';
import {DetailSkeleton} from './DetailSkeleton';
import {LoadFailure} from './LoadFailure';
import {Screen} from './Screen';

interface DetailStateViewProps<Data> {
  query: QueryState<Data>;
  /** Renders the whole screen, usually a `DetailLayout`. */
  children: (data: Data) => ReactNode;
}

/** Gives a detail screen a back button while it has no data to show. */
export function DetailStateView<Data>({
  query: {data, errorReason, refetch},
  children,
}: DetailStateViewProps<Data>): ReactNode {
  if (data !== undefined) {
    return children(data);
  }
  if (errorReason === null) {
    return <DetailSkeleton />;
  }
  return (
    <Screen>
      <LoadFailure errorReason={errorReason} onRetry={refetch} />
    </Screen>
  );
}
