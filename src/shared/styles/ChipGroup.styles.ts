import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  scroller: {flexGrow: 0, flexShrink: 0},
  // The vertical padding holds the chips' hit slop, which a scroll view would clip.
  row: {
    gap: theme.spacing.s,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingVertical: 6,
  },
}));
