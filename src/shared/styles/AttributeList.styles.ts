import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  list: {
    gap: theme.spacing.m,
    padding: theme.spacing.cardPadding,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.background,
  },
  row: {flexDirection: 'row', gap: 14},
  icon: {paddingTop: 9},
  text: {flex: 1},
}));
