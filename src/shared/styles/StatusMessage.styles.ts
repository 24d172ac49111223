import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxl,
    paddingHorizontal: theme.spacing.xxxl,
    paddingVertical: theme.spacing.xxl,
  },
  text: {maxWidth: 340, gap: theme.spacing.s},
  action: {minWidth: 180},
}));
