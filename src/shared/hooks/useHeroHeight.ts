import {useWindowDimensions} from 'react-native';

const MAX_SCREEN_FRACTION = 0.38;

/** The height of a detail screen's hero, which shrinks on a small phone. */
export function useHeroHeight(maxHeight = 272): number {
  const {height} = useWindowDimensions();
  return Math.min(maxHeight, Math.round(height * MAX_SCREEN_FRACTION));
}
