import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from '@/shared/styles/themes';

export const styles = StyleSheet.create(theme => ({
  // With large text the basis exceeds half of the row, so the tiles stack.
  slot: (fontScale: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 125 * fontScale,
  }),
  tile: (background: ColorName) => ({
    minHeight: 156,
    flexGrow: 1,
    overflow: 'hidden',
    padding: theme.spacing.m,
    paddingLeft: theme.spacing.cardPadding,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors[background],
  }),
  illustration: {alignItems: 'flex-end', marginBottom: theme.spacing.xs},
}));
