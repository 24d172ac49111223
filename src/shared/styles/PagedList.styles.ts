import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {paddingBottom: theme.spacing.cardGap},
  footer: {
    paddingHorizontal: theme.spacing.screenPadding,
    paddingVertical: theme.spacing.m,
  },
}));
