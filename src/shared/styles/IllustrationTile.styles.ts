import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors.primaryContainer,
  },
}));
