import {useQuery} from '@tanstack/react-query';
import type {UserProfile} from '@zuckerl/contracts';
import {useProfileQueryOptions} from './useProfileQueryOptions';

const RETRY_COUNT = 3;

/** The profile as of the last synchronisation; undefined for a guest and until it exists on the server. */
export function useSynchronizedProfile(): UserProfile | undefined {
  return useQuery({...useProfileQueryOptions(), retry: RETRY_COUNT}).data;
}
