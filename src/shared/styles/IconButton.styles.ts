import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  button: (size: number, background: ColorName | null) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: background ? theme.colors[background] : 'transparent',
  }),
  floating: {boxShadow: theme.shadows.floating},
}));
