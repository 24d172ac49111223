import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  header: (isFirst: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    paddingTop: isFirst ? 0 : theme.spacing.l,
    paddingBottom: theme.spacing.s,
  }),
  openItem: {paddingBottom: theme.spacing.s},
  // Completed rows are separate list items that together look like one card.
  completedItem: (isFirst: boolean, isLast: boolean) => ({
    overflow: 'hidden',
    borderTopLeftRadius: isFirst ? theme.radii.card : 0,
    borderTopRightRadius: isFirst ? theme.radii.card : 0,
    borderBottomLeftRadius: isLast ? theme.radii.card : 0,
    borderBottomRightRadius: isLast ? theme.radii.card : 0,
    backgroundColor: theme.colors.surface,
  }),
  divider: {
    height: 1,
    marginHorizontal: theme.spacing.l,
    backgroundColor: theme.colors.divider,
  },
  allDone: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.l,
    padding: theme.spacing.cardPadding,
  },
  allDoneText: {flex: 1},
  /** Lets the last row scroll clear of the floating button. */
  footer: {height: 96},
}));
