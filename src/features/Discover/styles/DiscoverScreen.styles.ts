import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: {
    gap: theme.spacing.cardGap,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.xl,
  },
  tileRow: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.cardGap},
  section: {gap: theme.spacing.s, marginTop: theme.spacing.s},
}));
