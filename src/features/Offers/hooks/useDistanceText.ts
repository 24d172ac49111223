import {getDistanceMeters, type Coordinates} from '@zuckerl/contracts';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Undefined unless both positions are known. */
export function useDistanceText(
  origin: Coordinates | undefined,
  destination: Coordinates | null,
): string | undefined {
  const {formatDistance} = useFormatters();
  return origin && destination
    ? formatDistance(getDistanceMeters(origin, destination))
    : undefined;
}
