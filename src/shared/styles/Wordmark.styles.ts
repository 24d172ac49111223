import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
