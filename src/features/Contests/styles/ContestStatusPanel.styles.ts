import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  panel: (isSuccess: boolean, isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    gap: theme.spacing.m,
    padding: theme.spacing.cardPadding,
    borderRadius: theme.radii.card,
    backgroundColor: isSuccess
      ? theme.colors.successContainer
      : theme.colors.primaryContainer,
  }),
  text: {flexShrink: 1, gap: 2},
}));
