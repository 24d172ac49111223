import type {Coordinates} from '@zuckerl/contracts';
import * as Location from 'expo-location';
import type {PermissionGateway} from '@/shared/services/permissionGateway';
import {convertToPermissionStatus} from './permissionStatus';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

export const locationPermission: PermissionGateway = {
  getStatus: async () =>
    convertToPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertToPermissionStatus(
      await Location.requestForegroundPermissionsAsync(),
    ),
};

export async function getCoordinates(): Promise<Coordinates | null> {
  try {
    const {coords} =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_POSITION_AGE_MS,
      })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return {lat: coords.latitude, lng: coords.longitude};
  } catch {
    // The library rejects when location services are off or no fix arrives.
    return null;
  }
}
