import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: (bottomInset: number) => ({
    gap: theme.spacing.l,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.xl + bottomInset,
  }),
  brand: {alignItems: 'center'},
}));
