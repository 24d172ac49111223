import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '@/shared/services/appServices';

const QUERY_KEY = ['deviceToken'];
const RETRY_COUNT = 3;

/** The phone's current push token. It is requested only while `isEnabled`. */
export function useDeviceToken(isEnabled: boolean): string | undefined {
  const {pushGateway} = useServices();
  const queryClient = useQueryClient();
  const {data: token} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.register(),
    enabled: isEnabled,
    staleTime: Infinity,
    retry: RETRY_COUNT,
  });

  useEffect(
    () =>
      pushGateway.onTokenRefresh(newToken =>
        queryClient.setQueryData(QUERY_KEY, newToken),
      ),
    [pushGateway, queryClient],
  );

  return isEnabled ? token : undefined;
}
