import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';
import {typography, type TextVariant} from './typography';

export const styles = StyleSheet.create(theme => ({
  text: (variant: TextVariant, color: ColorName, isCentered: boolean) => ({
    ...typography[variant],
    color: theme.colors[color],
    textAlign: isCentered ? 'center' : 'left',
  }),
}));
