import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create({
  edge: {position: 'absolute', right: 0, bottom: -1, left: 0},
});
