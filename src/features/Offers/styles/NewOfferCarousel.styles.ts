import {StyleSheet} from 'react-native-unistyles';

const CARD_HEIGHT = 258;

export const styles = StyleSheet.create(theme => ({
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
