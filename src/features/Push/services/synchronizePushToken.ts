import type {Store} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';
import type {ApiClient, PushPlatform, UserProfile} from '@zuckerl/contracts';
import {buildQueryKey} from '@/shared/api/queryKeys';
import {selectSessionUser} from '@/shared/session/sessionSlice';
import {
  confirmRegistration,
  confirmUnregistration,
  selectPushState,
  startRegistration,
} from '../reducers/pushSlice';

export type StateWithPush = Parameters<typeof selectPushState>[0] &
  Parameters<typeof selectSessionUser>[0];

interface PushContext {
  apiClient: ApiClient;
  store: Store<StateWithPush>;
  queryClient: QueryClient;
  pushPlatform: PushPlatform;
}

async function unregisterStaleTokens({
  apiClient,
  store,
}: PushContext): Promise<void> {
  for (const pushToken of selectPushState(store.getState()).staleTokens) {
    await apiClient.call('unregisterPushToken', {pushToken});
    store.dispatch(confirmUnregistration(pushToken));
  }
}

async function registerToken(
  {apiClient, store, queryClient, pushPlatform}: PushContext,
  pushToken: string,
): Promise<void> {
  const getUserId = (): string | null =>
    selectSessionUser(store.getState())?.userId ?? null;
  const profileKey = buildQueryKey('getProfile', {}, getUserId());
  const profile = queryClient.getQueryData<UserProfile>(profileKey);
  const {registeredToken} = selectPushState(store.getState());
  const isRegistered =
    registeredToken === pushToken && profile?.pushToken === pushToken;
  if (!profile || isRegistered) {
    return;
  }

  store.dispatch(startRegistration(pushToken));
  const savedProfile = await apiClient.call('saveProfile', {
    pushToken,
    pushPlatform,
  });
  // After a sign-out during the call, the token stays stale for the next run.
  if (getUserId() === profile.userId) {
    store.dispatch(confirmRegistration(pushToken));
    queryClient.setQueryData(profileKey, savedProfile);
  }
}

/**
 * Unregisters the stale tokens, and only then saves `pushToken` in the signed-in user's profile.
 * `unregisterPushToken` takes a token from whichever profile holds it, so runs must not overlap.
 */
export async function synchronizePushToken(
  context: PushContext,
  pushToken: string | undefined,
): Promise<void> {
  await unregisterStaleTokens(context);
  if (pushToken) {
    await registerToken(context, pushToken);
  }
}
