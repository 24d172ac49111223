import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'react-redux';
import {useAppForeground} from '../hooks/useAppForeground';
import {useServices} from '../services/appServices';
import {
  recordDisconnection,
  selectIsOffline,
  type StateWithNetwork,
} from './networkSlice';
import {useIsOffline} from './useIsOffline';

const PROBE_INTERVAL_MS = 10_000;

/** Probes the server while the app is offline, and reloads the failed queries once it answers. */
export function useReconnection(): void {
  const {apiClient, onConnectivityChange} = useServices();
  const store = useStore<StateWithNetwork>();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  function probeServer(): void {
    if (isOffline) {
      // The cheapest callable: it reads no document. The monitored client records the outcome.
      void Promise.allSettled([apiClient.call('getSignInMethods', {})]);
    }
  }
  const onProbeDue = useEffectEvent(probeServer);

  const onNetworkChange = useEffectEvent((isConnected: boolean) => {
    if (!isConnected) {
      store.dispatch(recordDisconnection());
    } else if (isOffline) {
      probeServer();
      void queryClient.invalidateQueries();
    }
  });

  useAppForeground(probeServer);

  useEffect(
    () => onConnectivityChange(isConnected => onNetworkChange(isConnected)),
    [onConnectivityChange],
  );

  useEffect(() => {
    const timer = isOffline
      ? setInterval(() => onProbeDue(), PROBE_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isOffline]);

  // A store subscription, because React does not render an offline state that ends at once.
  useEffect(() => {
    let wasOffline = selectIsOffline(store.getState());
    return store.subscribe(() => {
      const hasReconnected = wasOffline && !selectIsOffline(store.getState());
      wasOffline = selectIsOffline(store.getState());
      if (hasReconnected) {
        // Reloading the others too would loop for as long as one callable keeps failing.
        void queryClient.invalidateQueries(
          {predicate: ({state}) => state.status === 'error'},
          {cancelRefetch: false},
        );
      }
    });
  }, [queryClient, store]);

  // React Query reloads stale queries on focus, and pauses polling without it.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
