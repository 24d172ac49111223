import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  background: {flex: 1},
  // A row that is sliding takes no tap.
  foreground: (isDisplaced: boolean) => ({
    pointerEvents: isDisplaced ? 'none' : 'auto',
  }),
  action: (isLeading: boolean, isRounded: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: isLeading ? 'flex-start' : 'flex-end',
    gap: 6,
    paddingHorizontal: theme.spacing.l,
    borderRadius: isRounded ? theme.radii.card : 0,
    backgroundColor: isLeading ? theme.colors.success : theme.colors.danger,
  }),
}));
