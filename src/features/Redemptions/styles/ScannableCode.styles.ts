import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: (isSmallScreen: boolean) => ({
    paddingTop: isSmallScreen ? theme.spacing.s : theme.spacing.m,
    paddingBottom: isSmallScreen ? 2 : theme.spacing.m,
  }),
  quietZone: (width: number) => ({
    alignSelf: 'center',
    marginBottom: theme.spacing.s,
    padding: width,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.qrBackground,
  }),
}));
