import type {ApiErrorReason} from '@zuckerl/contracts';

/** What a screen needs to render a query. Without `data` and `errorReason` it is loading. */
export interface QueryState<Data> {
  /** Kept when a refetch fails, unless the server answered `not-found`. */
  data: Data | undefined;
  errorReason: ApiErrorReason | null;
  /** When `data` was loaded, in epoch milliseconds; 0 before the first response. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}
