import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {getQueryOwnerId} from '../api/queryKeys';
import {useServices} from '../services/appServices';
import {
  endSession,
  selectSessionUser,
  setSessionUser,
  type StateWithSession,
} from './sessionSlice';
import {useSession} from './useSession';

/** Mirrors the `AuthGateway`'s user into the store, and removes other users' data. */
export function useSessionObserver(): void {
  const {authGateway} = useServices();
  const store = useStore<StateWithSession>();
  const queryClient = useQueryClient();
  const {userId} = useSession();

  useEffect(
    () =>
      authGateway.onUserChange(user => {
        const previousUser = selectSessionUser(store.getState());
        if (previousUser && previousUser.userId !== user?.userId) {
          store.dispatch(endSession());
        }
        if (user) {
          store.dispatch(setSessionUser(user));
        }
      }),
    [authGateway, store],
  );

  useEffect(() => {
    queryClient.removeQueries({
      predicate: ({queryKey}) =>
        ![null, userId].includes(getQueryOwnerId(queryKey)),
    });
  }, [queryClient, userId]);
}
