import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  list: {gap: theme.spacing.m},
  // As high as a result row, so that the card keeps its height when the results arrive.
  skeletonRow: {gap: 6, paddingTop: 2},
  skeletonTrack: {
    height: 12,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
