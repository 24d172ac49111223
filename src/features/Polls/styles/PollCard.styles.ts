import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  body: {gap: theme.spacing.s, padding: theme.spacing.cardPadding},
  total: {marginLeft: 'auto'},
}));
