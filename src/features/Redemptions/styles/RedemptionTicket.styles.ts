import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  screen: (topInset: number) => ({flex: 1, paddingTop: topInset}),
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    marginBottom: theme.spacing.s,
    paddingHorizontal: theme.spacing.screenPadding,
  },
  content: (isSmallScreen: boolean) => ({
    gap: isSmallScreen ? theme.spacing.xs : theme.spacing.xxl,
    paddingTop: isSmallScreen ? 0 : 10,
    paddingHorizontal: theme.spacing.screenPadding,
  }),
  offlineNote: (bottomInset: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.s,
    paddingBottom: bottomInset,
  }),
  offlineText: {flexShrink: 1},
  actions: (bottomInset: number) => ({
    gap: theme.spacing.s,
    paddingTop: theme.spacing.s,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: bottomInset,
  }),
}));
