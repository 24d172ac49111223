import {StyleSheet} from 'react-native-unistyles';

const LINE_HEIGHT = 25;

export const styles = StyleSheet.create(theme => ({
  article: {gap: 10},
  heading: {marginTop: theme.spacing.s, marginBottom: -theme.spacing.xs},
  text: {fontSize: 16, lineHeight: LINE_HEIGHT},
  listItem: {flexDirection: 'row', gap: 10, paddingLeft: theme.spacing.xs},
  bullet: {fontSize: 22, lineHeight: LINE_HEIGHT},
  listItemText: {flex: 1},
}));
