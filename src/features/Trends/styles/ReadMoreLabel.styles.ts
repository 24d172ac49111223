import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs},
}));
