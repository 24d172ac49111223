import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  pill: (isHighlighted: boolean) => ({
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingLeft: 10,
    paddingRight: theme.spacing.s,
    borderRadius: theme.radii.pill,
    backgroundColor: isHighlighted
      ? theme.colors.primaryContainer
      : theme.colors.surface,
  }),
  shrinkable: {flexShrink: 1},
}));
