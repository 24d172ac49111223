import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    padding: 10,
  },
  thumbnail: {width: 88, height: 88, borderRadius: theme.radii.thumbnail},
  text: {flex: 1, gap: 2, paddingRight: theme.spacing.xs},
}));
