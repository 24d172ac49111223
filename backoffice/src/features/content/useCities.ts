import type {City} from '@zuckerl/contracts';
import {useCallableQuery} from '../../shared/api/useCallable';

const NO_CITIES: City[] = [];
const STALE_TIME_MS = 60_000;

interface CityDirectory {
  cities: City[];
  /** Returns `cityId` itself for a city that is archived or not loaded yet. */
  getCityName: (cityId: string) => string;
  isPending: boolean;
  error: Error | null;
  refetch: () => unknown;
}

export function useCities(): CityDirectory {
  const {data, isPending, error, refetch} = useCallableQuery(
    'listCities',
    {},
    {staleTime: STALE_TIME_MS},
  );
  const cities = data?.items ?? NO_CITIES;
  return {
    cities,
    getCityName: cityId => cities.find(({id}) => id === cityId)?.name ?? cityId,
    isPending,
    error,
    refetch,
  };
}
