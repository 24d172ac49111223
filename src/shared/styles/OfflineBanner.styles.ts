import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    marginBottom: theme.spacing.s,
    paddingHorizontal: theme.spacing.l,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.inverseSurface,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.s,
  },
}));
