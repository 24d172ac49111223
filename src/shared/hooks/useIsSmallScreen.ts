import {useWindowDimensions} from 'react-native';

const SMALL_SCREEN_HEIGHT = 700;

export function useIsSmallScreen(): boolean {
  return useWindowDimensions().height < SMALL_SCREEN_HEIGHT;
}
