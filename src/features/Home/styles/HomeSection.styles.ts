import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  section: {gap: theme.spacing.s, paddingBottom: theme.spacing.sectionGap},
  header: {paddingHorizontal: theme.spacing.screenPadding},
}));
