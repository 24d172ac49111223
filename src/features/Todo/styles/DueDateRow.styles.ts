import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: theme.spacing.s,
    paddingVertical: 14,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    paddingRight: theme.spacing.xs,
  },
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  chip: (isExpanded: boolean) => ({
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: theme.radii.pill,
    backgroundColor: isExpanded ? theme.colors.primary : theme.colors.surface,
  }),
}));
