import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  header: (topInset: number) => ({
    paddingTop: topInset,
    paddingHorizontal: theme.spacing.screenPadding,
    backgroundColor: theme.colors.primaryStrong,
  }),
}));
