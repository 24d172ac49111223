import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  header: (isSmallScreen: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    paddingTop: isSmallScreen ? theme.spacing.s : theme.spacing.xl,
    paddingBottom: isSmallScreen ? theme.spacing.s : theme.spacing.l,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  }),
  thumbnail: {width: 52, height: 52, borderRadius: theme.radii.thumbnail},
  // A wide badge wraps below the names.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  badge: {maxWidth: '100%'},
  // Without flexShrink: Yoga ignores the flexBasis of a sole child that both grows and shrinks.
  names: {flexGrow: 1, flexBasis: 116},
}));
