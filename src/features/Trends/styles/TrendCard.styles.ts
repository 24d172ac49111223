import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  cover: {
    height: 176,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
  },
  body: {
    gap: 6,
    paddingHorizontal: theme.spacing.cardPadding,
    paddingVertical: 14,
  },
  header: {flexDirection: 'row', gap: theme.spacing.m},
  thumbnail: {
    width: 72,
    height: 72,
    marginVertical: 2,
    borderRadius: theme.radii.thumbnail,
  },
  headerText: {flex: 1, justifyContent: 'center', gap: 2},
}));
