import {useQueryClient} from '@tanstack/react-query';
import type {CallableName} from '@zuckerl/contracts';
import {useCallback} from 'react';

/** Returns a function that marks every query of the named callables stale and reloads the visible ones. */
export function useInvalidateQueries(): (
  ...names: CallableName[]
) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (...names) =>
      queryClient.invalidateQueries({
        predicate: ({queryKey}) => names.some(name => name === queryKey[0]),
      }),
    [queryClient],
  );
}
