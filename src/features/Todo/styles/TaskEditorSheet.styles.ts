import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  schedule: {
    paddingHorizontal: theme.spacing.l,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.background,
  },
  reminder: {
    paddingVertical: theme.spacing.xs,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  reminderHint: {
    paddingLeft: 34,
    alignItems: 'flex-start',
    gap: theme.spacing.xs,
    paddingBottom: theme.spacing.m,
  },
}));
