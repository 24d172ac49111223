import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  frame: {overflow: 'hidden', backgroundColor: theme.colors.surfaceMuted},
  fallback: (backgroundColor: string) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor,
  }),
}));
