import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  inlineError: {paddingHorizontal: theme.spacing.screenPadding},
}));
