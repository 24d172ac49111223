import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  // Reversed, so that the text is drawn over the rings.
  banner: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: theme.spacing.m,
    overflow: 'hidden',
    padding: theme.spacing.cardPadding,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    backgroundColor: theme.colors.polls,
  },
  text: {flex: 1, gap: theme.spacing.xs},
}));
