import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import type {
  PermissionGateway,
  PermissionStatus,
} from '@/shared/services/permissionGateway';
import {convertToPermissionStatus} from '../permissionStatus';

function convertResponse(
  response: NotificationPermissionsStatus,
): PermissionStatus {
  // From Android 13 on, only `status` tells that a granted app has its notifications turned off.
  return response.granted && response.status === 'denied'
    ? 'denied'
    : convertToPermissionStatus(response);
}

export const notificationPermission: PermissionGateway = {
  getStatus: async () => convertResponse(await getPermissionsAsync()),
  requestPermission: async () =>
    convertResponse(
      await requestPermissionsAsync({
        ios: {allowAlert: true, allowSound: true},
      }),
    ),
};
