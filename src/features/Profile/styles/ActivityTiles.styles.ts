import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.cardGap},
  // Large text stacks the tiles.
  slot: (fontScale: number) => ({flexGrow: 1, flexBasis: 150 * fontScale}),
  tile: {
    paddingHorizontal: theme.spacing.cardPadding,
    paddingTop: 10,
    paddingBottom: theme.spacing.m,
  },
  illustration: {
    position: 'absolute',
    top: 6,
    right: 14,
    transform: [{rotate: '8deg'}],
  },
}));
