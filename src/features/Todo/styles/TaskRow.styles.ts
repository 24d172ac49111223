import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {flexDirection: 'row', backgroundColor: theme.colors.surface},
  openRow: {borderRadius: theme.radii.card, boxShadow: theme.shadows.card},
  checkbox: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: theme.spacing.l,
    paddingRight: 14,
  },
  summaryContainer: {flex: 1},
  summary: (isDone: boolean) => ({
    minHeight: isDone ? 56 : 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    paddingVertical: theme.spacing.m,
    paddingRight: theme.spacing.l,
  }),
  text: {flex: 1},
  urgentCaption: {fontWeight: '600'},
  completedTitle: {flex: 1, textDecorationLine: 'line-through'},
}));
