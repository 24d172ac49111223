import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  heading: {gap: theme.spacing.s, marginBottom: -theme.spacing.xs},
}));
