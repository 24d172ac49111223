import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  // A marker's bitmap ends at its bounds, so the padding holds the tip and the shadow.
  pin: {alignItems: 'center', padding: 4, paddingBottom: 9},
  tip: (isSelected: boolean) => ({
    position: 'absolute',
    bottom: 3,
    width: 16,
    height: 16,
    borderRadius: 2,
    backgroundColor: isSelected
      ? theme.colors.inverseSurface
      : theme.colors.onPrimary,
    boxShadow: `1px 1px 2px ${theme.colors.heroShade}`,
    transform: [{rotate: '45deg'}],
  }),
  head: (backgroundColor: string) => ({
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: theme.colors.onPrimary,
    borderRadius: theme.radii.pill,
    backgroundColor,
    boxShadow: `0 0 3px ${theme.colors.heroShade}`,
  }),
  callout: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    padding: 6,
    paddingLeft: theme.spacing.m,
    borderRadius: 14,
    backgroundColor: theme.colors.inverseSurface,
  },
  cluster: {padding: 6},
  halo: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.primary,
    opacity: 0.22,
  },
  disc: (size: number, isSelected: boolean) => ({
    minWidth: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderWidth: 2,
    borderColor: theme.colors.onPrimary,
    borderRadius: theme.radii.pill,
    backgroundColor: isSelected
      ? theme.colors.inverseSurface
      : theme.colors.primary,
  }),
}));
