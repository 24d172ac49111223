import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    backgroundColor: theme.colors.primaryStrong,
  },
  success: {flex: 1, backgroundColor: theme.colors.successStrong},
}));
