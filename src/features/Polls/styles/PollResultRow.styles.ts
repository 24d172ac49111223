import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  result: {gap: theme.spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.s},
  label: {flexShrink: 1},
  percentage: {flexShrink: 0, marginLeft: 'auto'},
  track: {
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
  bar: (isOwnVote: boolean) => ({
    height: 12,
    borderRadius: theme.radii.pill,
    backgroundColor: isOwnVote ? theme.colors.primary : theme.colors.secondary,
  }),
}));
