import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  footer: {gap: theme.spacing.xs},
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.m,
  },
  value: (alignItems: 'flex-start' | 'flex-end') => ({alignItems}),
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  digits: {fontVariant: ['tabular-nums']},
  note: {flexShrink: 1},
  liveDot: {
    width: 8,
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.success,
  },
  progressTrack: {
    height: 8,
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
