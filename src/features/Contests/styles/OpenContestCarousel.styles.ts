import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  // The vertical padding holds the cards' shadows, which a scroll view would clip.
  scroller: {
    flexGrow: 0,
    marginTop: -theme.spacing.s,
    marginBottom: -theme.spacing.m,
  },
  row: {
    gap: theme.spacing.cardGap,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingTop: theme.spacing.s,
    paddingBottom: theme.spacing.m,
  },
  slot: (width: number) => ({width}),
}));
