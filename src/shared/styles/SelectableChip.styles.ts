import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_TARGET} from './themes';

export const styles = StyleSheet.create(theme => ({
  chip: (isSelected: boolean) => ({
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.l,
    borderRadius: theme.radii.pill,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
  }),
}));
