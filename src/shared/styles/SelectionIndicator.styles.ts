import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  unselected: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: theme.colors.borderControl,
    borderRadius: theme.radii.pill,
  },
  selected: (color: ColorName) => ({
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
}));
