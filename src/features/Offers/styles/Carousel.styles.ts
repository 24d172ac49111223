import {StyleSheet} from 'react-native-unistyles';

const CARD_HEIGHT = 258;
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
  skeleton: {minHeight: CARD_HEIGHT},
  message: {
    minHeight: CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.s,
    marginHorizontal: theme.spacing.screenPadding,
    padding: theme.spacing.xl,
  },
}));
