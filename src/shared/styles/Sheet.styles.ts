import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: (bottomInset: number) => ({
    gap: theme.spacing.l,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: bottomInset,
  }),
  header: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.m},
  title: {flex: 1},
}));
