import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  screen: {flex: 1, backgroundColor: theme.colors.surface},
  topBar: (topInset: number) => ({
    position: 'absolute',
    top: topInset,
    right: theme.spacing.screenPadding,
    left: theme.spacing.screenPadding,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  }),
  footer: (bottomInset: number) => ({
    gap: theme.spacing.xl,
    paddingTop: theme.spacing.m,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: bottomInset,
  }),
  dots: {flexDirection: 'row', gap: 6},
  dot: (isActive: boolean) => ({
    width: isActive ? 28 : 8,
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: isActive
      ? theme.colors.primary
      : theme.colors.borderControl,
  }),
}));
