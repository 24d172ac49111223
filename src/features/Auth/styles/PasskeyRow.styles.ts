import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {flexDirection: 'row', alignItems: 'center', padding: theme.spacing.m},
  text: {flex: 1, paddingLeft: theme.spacing.m},
  action: {width: 44},
}));
