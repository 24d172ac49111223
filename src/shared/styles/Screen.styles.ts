import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  screen: (background: ColorName, topInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    backgroundColor: theme.colors[background],
  }),
  top: {paddingHorizontal: theme.spacing.screenPadding},
  header: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.s,
    marginBottom: theme.spacing.s,
  },
  titleGroup: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
  },
  title: {flexShrink: 1},
}));
