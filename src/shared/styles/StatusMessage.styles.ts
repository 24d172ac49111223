import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  content: (isCompact: boolean) => ({
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: isCompact ? theme.spacing.m : theme.spacing.xxl,
    paddingTop: isCompact ? theme.spacing.s : theme.spacing.xxl,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: isCompact ? theme.spacing.xl : theme.spacing.xxxl,
  }),
  text: {alignItems: 'center', gap: theme.spacing.s},
  description: {maxWidth: 310},
  action: {minWidth: 180},
}));
