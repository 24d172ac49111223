import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  picker: {
    flex: 1,
    gap: theme.spacing.m,
    paddingHorizontal: theme.spacing.screenPadding,
  },
  list: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
}));
