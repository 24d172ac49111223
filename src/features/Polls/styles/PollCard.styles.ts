import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  body: {gap: theme.spacing.s, padding: theme.spacing.cardPadding},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
}));
