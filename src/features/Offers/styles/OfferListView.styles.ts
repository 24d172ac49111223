import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  search: {marginHorizontal: theme.spacing.screenPadding, marginBottom: 6},
  resultBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.s,
    paddingHorizontal: theme.spacing.screenPadding,
  },
  count: (fontScale: number) => ({flexGrow: 1, flexBasis: 80 * fontScale}),
  countText: {fontSize: 13, lineHeight: 18},
  countSkeleton: {
    width: 76,
    height: 14,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
  row: {paddingBottom: theme.spacing.cardGap},
}));
