import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  header: {paddingBottom: 58},
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    paddingTop: theme.spacing.s,
  },
  identityText: {flex: 1},
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.onPrimary,
  },
  content: {
    gap: theme.spacing.cardGap,
    marginTop: -38,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.xl,
  },
  guestCard: {gap: theme.spacing.m, padding: theme.spacing.cardPadding},
}));
