import {useQuery} from '@tanstack/react-query';
import {roundCoordinates, type Coordinates} from '@zuckerl/contracts';
import {usePermission} from '@/shared/hooks/usePermission';
import {useServices} from '@/shared/services/appServices';

interface UserPosition {
  /** Rounded to about 100 m and held only in memory. Undefined without permission or position. */
  userCoordinates: Coordinates | undefined;
  /** Requires the location permission. */
  refreshCoordinates: () => Promise<Coordinates | undefined>;
}

/** Never prompts for the permission. */
export function useUserCoordinates(): UserPosition {
  const {getCoordinates} = useServices();
  const isGranted = usePermission('locationPermission').status === 'granted';
  const {data, refetch} = useQuery({
    queryKey: ['userCoordinates'],
    async queryFn({client}) {
      const coordinates = await getCoordinates();
      // Cached lists are sorted for an earlier position. `useOfferList` reloads the mounted ones.
      await client.invalidateQueries({
        queryKey: ['listOffers'],
        type: 'inactive',
        refetchType: 'none',
      });
      return coordinates && roundCoordinates(coordinates);
    },
    enabled: isGranted,
    // Opening an offer must not reorder the list behind it.
    refetchOnMount: false,
  });

  return {
    userCoordinates: isGranted && data ? data : undefined,
    refreshCoordinates: async () => (await refetch()).data ?? undefined,
  };
}
