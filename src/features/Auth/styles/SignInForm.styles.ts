import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: (bottomInset: number) => ({
    flexGrow: 1,
    gap: theme.spacing.l,
    paddingTop: theme.spacing.xl,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: bottomInset + theme.spacing.xs,
  }),
  requestButton: {gap: theme.spacing.m},
  alternatives: {gap: theme.spacing.s},
  separator: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.m},
  separatorLine: {flex: 1, height: 1, backgroundColor: theme.colors.divider},
  footer: {gap: theme.spacing.s, marginTop: 'auto'},
  centeredRow: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  countdown: {fontVariant: ['tabular-nums']},
}));
