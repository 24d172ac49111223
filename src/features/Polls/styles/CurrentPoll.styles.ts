import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  slot: {paddingHorizontal: theme.spacing.screenPadding},
}));
