import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useServices} from '../services/appServices';
import type {PermissionStatus} from '../services/permissionGateway';
import {useAppForeground} from './useAppForeground';

interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** A system permission, shared by all screens and read again on return from the system settings. */
export function usePermission(
  name: 'locationPermission' | 'notificationPermission',
): Permission {
  const gateway = useServices()[name];
  const queryClient = useQueryClient();
  const {data: status, refetch} = useQuery({
    queryKey: [name],
    queryFn: () => gateway.getStatus(),
  });

  useAppForeground(() => void refetch({cancelRefetch: false}));

  const requestPermission = useCallback(async () => {
    const newStatus = await gateway.requestPermission();
    await queryClient.cancelQueries({queryKey: [name]});
    queryClient.setQueryData([name], newStatus);
    return newStatus;
  }, [gateway, name, queryClient]);

  return {status, requestPermission};
}
