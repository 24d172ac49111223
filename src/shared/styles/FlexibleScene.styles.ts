import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create({
  slot: {maxHeight: 256, flexGrow: 1, alignSelf: 'stretch'},
  // Absolute, so that the scene's size does not feed back into the slot's height.
  scene: {position: 'absolute', right: 0, left: 0, alignItems: 'center'},
});
