import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  notice: (background: ColorName) => ({
    flexDirection: 'row',
    gap: theme.spacing.m,
    padding: theme.spacing.l,
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors[background],
  }),
  content: {flex: 1, alignItems: 'flex-start', gap: theme.spacing.xs},
}));
