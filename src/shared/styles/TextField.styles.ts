import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from './themes';

export const styles = StyleSheet.create(theme => ({
  field: {gap: 6},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.m,
  },
  // The padding shrinks as the border grows, so that the text does not move.
  box: (borderColor: ColorName, borderWidth: number) => ({
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    paddingHorizontal: theme.spacing.l - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderColor: theme.colors[borderColor],
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.surface,
  }),
}));
