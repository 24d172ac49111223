import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  screen: (background: ColorName) => ({
    flex: 1,
    backgroundColor: theme.colors[background],
  }),
  overscrollBackdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: '45%',
    backgroundColor: theme.colors.primaryStrong,
  },
  scrollContent: {flexGrow: 1},
  content: (background: ColorName) => ({
    flexGrow: 1,
    backgroundColor: theme.colors[background],
  }),
  statusBarBackdrop: (height: number) => ({
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height,
    backgroundColor: theme.colors.primaryStrong,
  }),
}));
