import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  outcome: (isSmallScreen: boolean) => ({
    alignItems: 'center',
    gap: isSmallScreen ? theme.spacing.xs : theme.spacing.l,
    paddingTop: isSmallScreen ? theme.spacing.m : 40,
    paddingBottom: isSmallScreen ? 0 : theme.spacing.xl,
  }),
  code: (isUsed: boolean) => ({
    letterSpacing: 2,
    textDecorationLine: isUsed ? 'none' : 'line-through',
  }),
  successDisc: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: theme.colors.successContainer,
  }),
  sparkles: {position: 'absolute', top: 0, right: '-24%'},
  candy: {position: 'absolute', bottom: '5%', left: '-23%'},
}));
