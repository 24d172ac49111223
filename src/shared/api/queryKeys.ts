import type {QueryKey} from '@tanstack/react-query';
import {
  callableContracts,
  type CallableInput,
  type CallableName,
} from '@zuckerl/contracts';

export type ApiQueryKey = readonly [
  name: CallableName,
  request: Record<string, unknown>,
  ownerId: string | null,
];

/** Public callables whose response depends on the caller. */
const PERSONALIZED_CALLABLES: CallableName[] = [
  'listOffers',
  'getOffer',
  'listContests',
  'getContest',
  'listPolls',
];

/**
 * Keys are persisted, so they leave out `userCoordinates`. A caller that sends coordinates
 * refetches when they change.
 */
export function buildQueryKey<Name extends CallableName>(
  name: Name,
  request: CallableInput<Name>,
  userId: string | null,
): ApiQueryKey {
  const {userCoordinates, ...keyedRequest} = request as Record<string, unknown>;
  const isPersonal =
    callableContracts[name].access !== 'public' ||
    PERSONALIZED_CALLABLES.includes(name);
  return [name, keyedRequest, isPersonal ? userId : null];
}

export function isApiQueryKey(queryKey: QueryKey): queryKey is ApiQueryKey {
  return String(queryKey[0]) in callableContracts;
}

export function getQueryOwnerId(queryKey: QueryKey): string | null {
  return isApiQueryKey(queryKey) ? queryKey[2] : null;
}

/** Text searches and map results are neither persisted nor kept after their screen has moved on. */
export function isTransientQuery([, request]: ApiQueryKey): boolean {
  return Boolean(request.query) || Boolean(request.bounds);
}

export function getRetentionMs(queryKey: ApiQueryKey): number {
  return isTransientQuery(queryKey) ? 0 : Infinity;
}
