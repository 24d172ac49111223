import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    padding: 10,
  },
  iconTile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors.primary,
  },
  text: {flex: 1},
  trailing: {flexDirection: 'row', alignItems: 'center'},
  countdown: {fontVariant: ['tabular-nums']},
}));
