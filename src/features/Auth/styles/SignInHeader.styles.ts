import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  header: {paddingBottom: 28},
  topRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.m,
    marginBottom: theme.spacing.xs,
  },
  logo: {position: 'absolute', top: -22, right: 0},
  heading: (isCollapsed: boolean) => ({
    flexShrink: 1,
    marginTop: isCollapsed ? 0 : theme.spacing.xxxl,
  }),
}));
