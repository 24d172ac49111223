import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  shape: (isSquare: boolean) => ({
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isSquare ? theme.radii.tag : theme.radii.pill,
  }),
  unselected: {borderWidth: 1.5, borderColor: theme.colors.borderControl},
  selected: (color: ColorName) => ({backgroundColor: theme.colors[color]}),
}));
