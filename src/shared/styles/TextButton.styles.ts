import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  button: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs},
  label: {flexShrink: 1},
}));
