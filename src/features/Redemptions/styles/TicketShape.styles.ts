import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  body: {
    paddingHorizontal: theme.spacing.xl,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: theme.colors.surface,
  },
  perforation: {flexDirection: 'row', marginVertical: -1},
  perforationLine: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -1,
    backgroundColor: theme.colors.surface,
  },
  footer: {
    paddingTop: 2,
    paddingHorizontal: theme.spacing.xxl,
    paddingBottom: theme.spacing.xl,
    backgroundColor: theme.colors.surface,
  },
  zigzag: {marginTop: -1},
}));
