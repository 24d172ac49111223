import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  footer: (bottomInset: number) => ({
    gap: theme.spacing.s,
    paddingTop: theme.spacing.m,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: bottomInset,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  }),
}));
