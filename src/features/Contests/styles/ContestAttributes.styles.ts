import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  // Aligned with the text of the row above.
  conditionsLink: {
    alignItems: 'flex-start',
    marginTop: -theme.spacing.s,
    paddingLeft: 36,
  },
}));
