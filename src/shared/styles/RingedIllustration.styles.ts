import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  disc: (size: number, color: ColorName) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: theme.colors[color],
  }),
  ring: (size: number, color: ColorName) => ({
    position: 'absolute',
    width: size,
    height: size,
    borderWidth: 19,
    borderColor: theme.colors[color],
    borderRadius: size / 2,
  }),
}));
