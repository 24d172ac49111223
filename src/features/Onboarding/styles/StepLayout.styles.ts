import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  introduction: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.l,
  },
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: theme.spacing.l,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.l,
  },
  secondaryAction: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: theme.spacing.xs,
  },
  benefits: {gap: theme.spacing.m, padding: theme.spacing.cardPadding},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 14},
  benefitText: {flex: 1},
}));
