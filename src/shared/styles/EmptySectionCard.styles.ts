import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  card: {
    marginHorizontal: theme.spacing.screenPadding,
    padding: theme.spacing.cardPadding,
  },
}));
