import {AUSTRIA_BOUNDS, type Coordinates} from '@zuckerl/contracts';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelectedCity} from '@/shared/cities/useCities';
import {usePermission} from '@/shared/hooks/usePermission';
import {useServices} from '@/shared/services/appServices';
import {isInsideBounds} from '../utils/mapBounds';
import {useUserCoordinates} from './useUserCoordinates';

interface MapLocation {
  userCoordinates: Coordinates | undefined;
  /** The user's position if it is known and in Austria, or else the chosen city. */
  center: Coordinates;
  /** Resolves to the current position, or tells the user why there is none. */
  locateUser: () => Promise<Coordinates | undefined>;
}

/** Asks for the location permission when the map opens. */
export function useMapLocation(): MapLocation {
  const {t} = useTranslation();
  const {showSnackbar, openSystemSettings} = useServices();
  const city = useSelectedCity();
  const {status, requestPermission} = usePermission('locationPermission');
  const {userCoordinates, refreshCoordinates} = useUserCoordinates();

  useEffect(() => {
    if (status === 'undetermined') {
      void requestPermission();
    }
  }, [requestPermission, status]);

  async function locateUser(): Promise<Coordinates | undefined> {
    if ((await requestPermission()) !== 'granted') {
      showSnackbar(t('offers.map.locationDenied'), {
        label: t('common.openSettings'),
        onPress: openSystemSettings,
      });
      return undefined;
    }
    const coordinates = await refreshCoordinates();
    if (!coordinates) {
      showSnackbar(t('offers.map.locationUnavailable'));
    }
    return coordinates;
  }

  const isInAustria =
    userCoordinates && isInsideBounds(userCoordinates, AUSTRIA_BOUNDS);
  return {
    userCoordinates,
    center: isInAustria ? userCoordinates : city,
    locateUser,
  };
}
