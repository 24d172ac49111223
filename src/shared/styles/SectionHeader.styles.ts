import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.m},
  title: {flex: 1},
}));
