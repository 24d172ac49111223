import type {Store} from '@reduxjs/toolkit';
import {ApiError, getErrorReason, type ApiClient} from '@zuckerl/contracts';
import type {AppServices} from '../services/appServices';
import {applyRequestTimeout} from '../utils/applyRequestTimeout';
import {
  selectDisconnectionCount,
  setOffline,
  type StateWithNetwork,
} from './networkSlice';

/** Wraps `apiClient` so that the outcome of each call updates the offline state and the session. */
export function monitorApiClient(
  {apiClient, authGateway}: AppServices,
  store: Store<StateWithNetwork>,
): ApiClient {
  return {
    async call(name, request) {
      const initialDisconnectionCount = selectDisconnectionCount(
        store.getState(),
      );

      function reportOutcome(isOffline: boolean): void {
        // A response that was under way when the network was lost does not end the offline state.
        if (
          isOffline ||
          selectDisconnectionCount(store.getState()) ===
            initialDisconnectionCount
        ) {
          store.dispatch(setOffline(isOffline));
        }
      }

      try {
        // The SDK's own timeout starts only after it has refreshed the ID token.
        const response = await applyRequestTimeout(
          apiClient.call(name, request),
          new ApiError('offline', `${name} timed out`),
        );
        reportOutcome(false);
        return response;
      } catch (error) {
        const reason = getErrorReason(error);
        reportOutcome(reason === 'offline');
        if (reason === 'unauthenticated') {
          // Signs out only if Firebase confirms it: a failed token refresh gives the same refusal.
          await Promise.allSettled([authGateway.refreshUser()]);
        }
        throw error;
      }
    },
  };
}
