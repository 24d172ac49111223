import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_TARGET} from '@/shared/styles/themes';

export const styles = StyleSheet.create(theme => ({
  ballot: {gap: theme.spacing.s},
  option: (isPending: boolean) => ({
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: theme.spacing.m,
    paddingVertical: theme.spacing.s,
    borderRadius: theme.radii.control,
    backgroundColor: isPending
      ? theme.colors.primaryContainer
      : theme.colors.background,
  }),
  indicator: (isDisabled: boolean) => ({
    width: 24,
    opacity: isDisabled ? 0.4 : 1,
  }),
  label: {flex: 1},
  hint: {marginTop: theme.spacing.xs},
}));
