import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CallableInput,
  CallableName,
  CallableResponse,
} from '@zuckerl/contracts';
import {useApi} from './servicesContext';

/** Reads from a callable. The query key is `[name, request]`. */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  request: CallableInput<Name>,
  options?: Omit<
    UseQueryOptions<CallableResponse<Name>>,
    'queryKey' | 'queryFn'
  >,
): UseQueryResult<CallableResponse<Name>> {
  const api = useApi();
  return useQuery({
    ...options,
    queryKey: [name, request],
    queryFn: () => api.call(name, request),
  });
}

export function useCallableMutation<Name extends CallableName>(
  name: Name,
  options?: Omit<
    UseMutationOptions<CallableResponse<Name>, Error, CallableInput<Name>>,
    'mutationFn'
  >,
): UseMutationResult<CallableResponse<Name>, Error, CallableInput<Name>> {
  const api = useApi();
  return useMutation({
    ...options,
    mutationFn: request => api.call(name, request),
  });
}
