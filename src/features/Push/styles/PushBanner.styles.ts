import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  container: (topInset: number) => ({
    position: 'absolute',
    top: topInset,
    right: 12,
    left: 12,
  }),
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: theme.spacing.m,
    padding: theme.spacing.m,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.inverseSurface,
    boxShadow: theme.shadows.floating,
  },
  tile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors.primaryStrong,
  },
  text: {flex: 1, gap: 2},
  title: {paddingRight: 28},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.xs,
  },
  actionLabel: {flexShrink: 1},
  dismissButton: {position: 'absolute', top: 8, right: 8},
}));
