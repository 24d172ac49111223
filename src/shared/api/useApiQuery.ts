import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  getErrorReason,
  type CallableInput,
  type CallableName,
  type CallableResponse,
} from '@zuckerl/contracts';
import {useServices} from '../services/appServices';
import {useSession} from '../session/useSession';
import {buildQueryKey, getRetentionMs} from './queryKeys';
import type {QueryState} from './queryState';

interface ApiQueryOptions<Data> {
  enabled?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
  /** Shown until a response arrives, offline too; usually the record's cached list item. */
  fallbackData?: Data;
}

export function useApiQuery<Name extends CallableName>(
  name: Name,
  request: CallableInput<Name>,
  {fallbackData, ...queryOptions}: ApiQueryOptions<CallableResponse<Name>> = {},
): QueryState<CallableResponse<Name>> {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey(name, request, useSession().userId);
  const {data, error, dataUpdatedAt, refetch} = useQuery({
    queryKey,
    queryFn: () => apiClient.call(name, request),
    gcTime: getRetentionMs(queryKey),
    ...queryOptions,
  });

  const errorReason = error && getErrorReason(error);
  // The guest's response bridges a sign-in, so that the screen and its form stay mounted.
  const guestData = queryClient.getQueryData<CallableResponse<Name>>(
    buildQueryKey(name, request, null),
  );
  return {
    data:
      errorReason === 'not-found'
        ? undefined
        : (data ?? fallbackData ?? guestData),
    errorReason,
    updatedAt: dataUpdatedAt,
    refetch,
  };
}
