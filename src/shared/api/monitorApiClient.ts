import type {Dispatch} from '@reduxjs/toolkit';
import {ApiError, getErrorReason, type ApiClient} from '@zuckerl/contracts';
import type {AppServices} from '../services/appServices';
import {applyRequestTimeout} from '../utils/applyRequestTimeout';
import {setOffline} from './networkSlice';

/** Wraps `apiClient` so that the outcome of each call updates the offline state and the session. */
export function monitorApiClient(
  {apiClient, authGateway}: AppServices,
  dispatch: Dispatch,
): ApiClient {
  return {
    async call(name, request) {
      try {
        // The SDK's own timeout starts only after it has refreshed the ID token.
        const response = await applyRequestTimeout(
          apiClient.call(name, request),
          new ApiError('offline', `${name} timed out`),
        );
        dispatch(setOffline(false));
        return response;
      } catch (error) {
        const reason = getErrorReason(error);
        dispatch(setOffline(reason === 'offline'));
        if (reason === 'unauthenticated') {
          // Signs out only if Firebase confirms it: a failed token refresh gives the same refusal.
          await Promise.allSettled([authGateway.refreshUser()]);
        }
        throw error;
      }
    },
  };
}
