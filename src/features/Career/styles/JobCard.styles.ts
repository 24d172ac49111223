import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create({
  card: {gap: 10, padding: 14},
  pay: {flexDirection: 'row', alignItems: 'center', gap: 6},
  payText: {flex: 1},
  deadline: {marginLeft: 'auto'},
});
