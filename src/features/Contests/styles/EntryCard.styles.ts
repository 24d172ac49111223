import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  winnerFrame: {
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.successContainer,
  },
  winnerNote: {
    gap: 2,
    paddingHorizontal: theme.spacing.cardPadding,
    paddingVertical: theme.spacing.m,
  },
}));
