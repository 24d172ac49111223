import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {useAppForeground} from '../hooks/useAppForeground';
import {useServices} from '../services/appServices';
import {setOffline} from './networkSlice';
import {useIsOffline} from './useIsOffline';
import {useDispatch} from 'react-redux';

const PROBE_INTERVAL_MS = 10_000;

/** Probes the server while the app is offline, and reloads the queries once it answers. */
export function useReconnection(): void {
  const {apiClient, onConnectivityChange} = useServices();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const wasOffline = useRef(false);

  function probeServer(): void {
    if (isOffline) {
      // The cheapest callable: it reads no document. The monitored client records the outcome.
      void Promise.allSettled([apiClient.call('getSignInMethods', {})]);
    }
  }
  const onProbeDue = useEffectEvent(probeServer);

  useAppForeground(probeServer);

  useEffect(
    () =>
      onConnectivityChange(isConnected => {
        if (isConnected) {
          onProbeDue();
        } else {
          dispatch(setOffline(true));
        }
      }),
    [dispatch, onConnectivityChange],
  );

  useEffect(() => {
    const timer = isOffline
      ? setInterval(() => onProbeDue(), PROBE_INTERVAL_MS)
      : undefined;
    if (wasOffline.current && !isOffline) {
      void queryClient.invalidateQueries(undefined, {cancelRefetch: false});
    }
    wasOffline.current = isOffline;
    return () => clearInterval(timer);
  }, [isOffline, queryClient]);

  // React Query reloads stale queries on focus, and pauses polling without it.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
