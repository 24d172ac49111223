import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_TARGET} from './themes';

export const styles = StyleSheet.create(theme => ({
  scroller: {maxWidth: '100%', flexGrow: 0, flexShrink: 0},
  scrollContent: {flexGrow: 1},
  // The segments fill the touch target; the track and the thumb are drawn smaller behind them.
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: 3,
  },
  track: (inset: number) => ({
    position: 'absolute',
    top: inset,
    right: 0,
    bottom: inset,
    left: 0,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  }),
  thumbPosition: {position: 'absolute', top: 0, bottom: 0, left: 0},
  thumb: (inset: number) => ({
    flex: 1,
    marginVertical: inset + 3,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceSelected,
    boxShadow: theme.shadows.card,
  }),
  segment: (isStretched: boolean) => ({
    minWidth: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: isStretched ? 6 : 11,
    paddingVertical: theme.spacing.m,
  }),
}));
