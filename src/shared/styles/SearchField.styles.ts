import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_TARGET} from './themes';

export const styles = StyleSheet.create(theme => ({
  field: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: theme.spacing.l,
    paddingRight: 6,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
  },
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    flex: 1,
    padding: 0,
    fontSize: 15,
    color: theme.colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
