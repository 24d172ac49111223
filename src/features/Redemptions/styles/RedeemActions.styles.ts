import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  actions: {gap: theme.spacing.s},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.s,
  },
}));
