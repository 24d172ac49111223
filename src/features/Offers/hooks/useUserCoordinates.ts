import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import {roundCoordinates, type Coordinates} from '@zuckerl/contracts';
import {useEffect, useRef} from 'react';
import {isApiQueryKey} from '@/shared/api/queryKeys';
import {usePermission} from '@/shared/hooks/usePermission';
import {useServices} from '@/shared/services/appServices';

const POSITION_DEPENDENT_LISTS: QueryFilters = {
  queryKey: ['listOffers'],
  predicate: ({queryKey}) => isApiQueryKey(queryKey) && !queryKey[1].bounds,
};

interface UserPosition {
  /** Rounded to about 100 m and held only in memory. Undefined without permission or position. */
  userCoordinates: Coordinates | undefined;
  /** Requires the location permission. */
  refreshCoordinates: () => Promise<Coordinates | undefined>;
}

/** An invalidation alone would reuse a first request that is still pending with the old position. */
async function reloadOfferLists(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries(POSITION_DEPENDENT_LISTS);
  await queryClient.invalidateQueries(POSITION_DEPENDENT_LISTS, {
    cancelRefetch: false,
  });
}

/** Never prompts for the permission. Query keys omit the position, so a new one reloads the lists. */
export function useUserCoordinates(): UserPosition {
  const {getCoordinates} = useServices();
  const queryClient = useQueryClient();
  const isGranted = usePermission('locationPermission').status === 'granted';
  const {data, refetch} = useQuery({
    queryKey: ['userCoordinates'],
    async queryFn() {
      const coordinates = await getCoordinates();
      return coordinates && roundCoordinates(coordinates);
    },
    enabled: isGranted,
    // Opening an offer must not reorder the list behind it.
    refetchOnMount: false,
  });
  const userCoordinates = isGranted && data ? data : undefined;
  const previousCoordinates = useRef(userCoordinates);

  useEffect(() => {
    if (previousCoordinates.current !== userCoordinates) {
      previousCoordinates.current = userCoordinates;
      void reloadOfferLists(queryClient);
    }
  }, [queryClient, userCoordinates]);

  return {
    userCoordinates,
    refreshCoordinates: async () => (await refetch()).data ?? undefined,
  };
}
