import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {useAppForeground} from '@/shared/hooks/useAppForeground';
import {usePermission} from '@/shared/hooks/usePermission';
import {useSynchronizedProfile} from '@/shared/preferences/useSynchronizedProfile';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';
import {startUnregistration} from '../reducers/pushSlice';
import {
  synchronizePushToken,
  type StateWithPush,
} from '../services/synchronizePushToken';
import {useDeviceToken} from './useDeviceToken';

const RETRY_COUNT = 3;

/** Keeps this phone's token in the signed-in user's profile while notifications are allowed. */
export function usePushRegistration(): void {
  const {apiClient, pushGateway} = useServices();
  const store = useStore<StateWithPush>();
  const queryClient = useQueryClient();
  const {userId} = useSession();
  const hasProfile = useSynchronizedProfile() !== undefined;
  const {status} = usePermission('notificationPermission');
  const isOffline = useIsOffline();
  const token = useDeviceToken(hasProfile && status === 'granted');
  const shouldUnregister =
    userId === null || (status !== undefined && status !== 'granted');

  const {mutate} = useMutation({
    // Mutations with one scope run in order.
    scope: {id: 'synchronizePushToken'},
    mutationFn: (deviceToken: string | undefined) =>
      synchronizePushToken(
        {apiClient, store, queryClient, pushPlatform: pushGateway.platform},
        deviceToken,
      ),
    retry: RETRY_COUNT,
  });

  function startSynchronization(): void {
    if (shouldUnregister) {
      store.dispatch(startUnregistration());
    }
    if (!isOffline) {
      mutate(token);
    }
  }
  const onInputChange = useEffectEvent(startSynchronization);

  useEffect(
    () => onInputChange(),
    [userId, token, shouldUnregister, isOffline],
  );
  useAppForeground(startSynchronization);
}
