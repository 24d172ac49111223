import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  card: {gap: theme.spacing.m, padding: 14, paddingBottom: theme.spacing.m},
  attributes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.m,
    rowGap: theme.spacing.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  attribute: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
  },
  value: {flexShrink: 1},
}));
