import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: (isSmallScreen: boolean) => ({
    paddingBottom: isSmallScreen ? 2 : theme.spacing.m,
  }),
  // On the dark ticket the quiet zone is a visible tile, which needs a margin of its own.
  quietZone: (width: number) => ({
    alignSelf: 'center',
    marginTop: theme.isDark ? theme.spacing.m : 0,
    marginBottom: theme.isDark ? theme.spacing.s : 0,
    padding: width,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.qrBackground,
  }),
}));
