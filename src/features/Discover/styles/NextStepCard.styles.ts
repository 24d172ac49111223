import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  card: {paddingHorizontal: theme.spacing.m},
  row: {paddingVertical: 11},
  divider: {height: 1, backgroundColor: theme.colors.divider},
}));
