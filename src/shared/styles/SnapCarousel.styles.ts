import {StyleSheet} from 'react-native-unistyles';

const SHADOW_MARGIN = 12;

export const styles = StyleSheet.create(theme => ({
  // A scroll view clips shadows, so it is padded and then pulled back by the same amount.
  scroller: {flexGrow: 0, marginVertical: -SHADOW_MARGIN},
  content: {
    paddingHorizontal: theme.spacing.screenPadding - theme.spacing.cardGap / 2,
    paddingVertical: SHADOW_MARGIN,
  },
  slot: (width: number) => ({
    width,
    marginHorizontal: theme.spacing.cardGap / 2,
  }),
}));
