import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_TARGET} from './themes';

export const styles = StyleSheet.create(theme => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    paddingVertical: theme.spacing.s,
  },
  text: {flex: 1},
  track: (isOn: boolean, isDisabled: boolean) => ({
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: theme.radii.pill,
    opacity: isDisabled ? 0.4 : 1,
    backgroundColor: isOn ? theme.colors.primary : theme.colors.borderControl,
  }),
  thumb: {
    width: 24,
    height: 24,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.onPrimary,
  },
}));
