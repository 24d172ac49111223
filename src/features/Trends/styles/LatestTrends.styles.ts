import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  list: {
    gap: theme.spacing.cardGap,
    paddingHorizontal: theme.spacing.screenPadding,
  },
}));
