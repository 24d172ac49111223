import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  slide: (width: number) => ({width, flexGrow: 1}),
  header: {flex: 1},
  // The top margin leaves room for the wordmark, which stays in place above the slides.
  artworkArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 56,
    marginBottom: theme.spacing.xxl,
  },
  artwork: (scale: number) => ({position: 'absolute', transform: [{scale}]}),
  text: {
    minHeight: 190,
    gap: theme.spacing.s,
    paddingTop: theme.spacing.xxl,
    paddingHorizontal: theme.spacing.screenPadding,
  },
}));
