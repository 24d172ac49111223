import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  screens: {flex: 1},
  container: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  dialog: {flex: 1},
  viewport: {flex: 1, overflow: 'hidden'},
  content: {
    gap: theme.spacing.l,
    paddingHorizontal: theme.spacing.screenPadding,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.s},
  title: {flex: 1},
  footer: (hasContent: boolean, bottomInset: number) => ({
    gap: theme.spacing.s,
    paddingTop: hasContent ? theme.spacing.l : 0,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: bottomInset,
  }),
}));
