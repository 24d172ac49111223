import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  notice: {
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.s,
  },
  addButtonContainer: {position: 'absolute', right: 20, bottom: 20},
  addButton: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    paddingLeft: theme.spacing.l,
    paddingRight: theme.spacing.xxl,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.primary,
    boxShadow: theme.shadows.floating,
  },
}));
