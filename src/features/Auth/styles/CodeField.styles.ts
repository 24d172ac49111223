import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from '@/shared/styles/themes';

export const styles = StyleSheet.create(theme => ({
  field: {gap: theme.spacing.s},
  cells: {flexDirection: 'row', gap: theme.spacing.s},
  cell: (borderColor: ColorName) => ({
    minHeight: 60,
    flexGrow: 1,
    flexBasis: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderColor === 'borderControl' ? 1 : 2,
    borderColor: theme.colors[borderColor],
    borderRadius: theme.radii.thumbnail,
  }),
  digit: {letterSpacing: 0},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // A tap anywhere then lands behind the text, which keeps the caret at its end.
    fontSize: 1,
    // iOS delivers no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
  },
}));
