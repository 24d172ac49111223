import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  button: (background: ColorName) => ({
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.s,
    paddingHorizontal: theme.spacing.l,
    paddingVertical: theme.spacing.s,
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors[background],
  }),
  label: {flexShrink: 1},
}));
