import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_TARGET} from '@/shared/styles/themes';

export const styles = StyleSheet.create(theme => ({
  group: {gap: theme.spacing.s},
  card: {paddingHorizontal: theme.spacing.cardPadding},
  divider: {height: 1, marginLeft: 34, backgroundColor: theme.colors.divider},
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    paddingVertical: theme.spacing.s,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.m,
  },
  label: {maxWidth: '100%'},
  stackedText: {flex: 1, paddingVertical: 2},
  trailingIcon: {marginLeft: -theme.spacing.s, marginRight: -theme.spacing.xs},
}));
