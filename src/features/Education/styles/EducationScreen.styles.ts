import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  filters: {
    gap: theme.spacing.s,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.s,
  },
}));
