import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: (isSelected: boolean) => ({
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    marginVertical: 1,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.s,
    borderRadius: theme.radii.control,
    backgroundColor: isSelected
      ? theme.colors.primaryContainer
      : theme.colors.surface,
  }),
  text: {flex: 1},
}));
