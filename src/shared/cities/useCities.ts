import {BUNDLED_CITIES, type City} from '@zuckerl/contracts';
import {useApiQuery} from '../api/useApiQuery';
import {usePreference} from '../preferences/usePreference';

const CITY_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const CAPITAL = BUNDLED_CITIES[0] as City;

/** The editors' list of cities, or the bundled one until it has loaded. */
export function useCities(): City[] {
  const {data} = useApiQuery('listCities', {}, {staleTime: CITY_STALE_TIME_MS});
  return data?.items.length ? data.items : BUNDLED_CITIES;
}

export function useSelectedCity(): City {
  const cityId = usePreference('cityId');
  return (
    [...useCities(), ...BUNDLED_CITIES].find(city => city.id === cityId) ??
    CAPITAL
  );
}
