import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  card: {
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
}));
