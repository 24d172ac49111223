import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_EDGE_PADDING = 12;
const STATUS_BAR_GAP = 4;

/** The padding that keeps content clear of the status bar and the home indicator. */
export function useContentInsets(): {top: number; bottom: number} {
  const {top, bottom} = useSafeAreaInsets();
  return {
    top: Math.max(top + STATUS_BAR_GAP, MIN_EDGE_PADDING),
    bottom: Math.max(bottom, MIN_EDGE_PADDING),
  };
}
