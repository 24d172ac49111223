import * as Location from 'expo-location';
import {getCoordinates, locationPermission} from '@/native/location';

jest.mock('expo-location', () => ({
  Accuracy: {Balanced: 3},
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const POSITION = {
  coords: {latitude: 47.07, longitude: 15.43},
} as Location.LocationObject;

describe('getCoordinates', () => {
  it('returns a position of the last two minutes', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(POSITION);

    await expect(getCoordinates()).resolves.toEqual({lat: 47.07, lng: 15.43});
    expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({
      maxAge: 120_000,
    });
  });

  it('requests a new position, without a system dialog, when none is recent', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(null);
    library.getCurrentPositionAsync.mockResolvedValue(POSITION);

    await expect(getCoordinates()).resolves.toEqual({lat: 47.07, lng: 15.43});
    expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
  });

  it('resolves to null when location services are off', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(null);
    library.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );

    await expect(getCoordinates()).resolves.toBeNull();
  });
});

describe('locationPermission', () => {
  it.each([
    [{granted: true, canAskAgain: true}, 'granted'],
    [{granted: false, canAskAgain: true}, 'undetermined'],
    [{granted: false, canAskAgain: false}, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(
      response as Location.LocationPermissionResponse,
    );

    await expect(locationPermission.getStatus()).resolves.toBe(expectedStatus);
  });
});
