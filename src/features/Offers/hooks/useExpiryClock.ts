import {useCurrentTime} from '@/shared/hooks/useCurrentTime';

const UPDATE_INTERVAL_MS = 60 * 60 * 1000;

/** The current time in epoch milliseconds, updated whenever one of `offers` expires. */
export function useExpiryClock(offers: {expiresAt: string}[] = []): number {
  return useCurrentTime(
    UPDATE_INTERVAL_MS,
    offers.map(offer => offer.expiresAt),
  ).getTime();
}
