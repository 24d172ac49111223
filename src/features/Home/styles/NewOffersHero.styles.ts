import {StyleSheet} from 'react-native-unistyles';

/** Half the height of an offer card. */
const CAROUSEL_OVERLAP = 128;

export const styles = StyleSheet.create(theme => ({
  header: {gap: theme.spacing.m, paddingBottom: CAROUSEL_OVERLAP + 6},
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.m,
  },
  // The minimum height keeps the next section off the header when the carousel shows a short notice.
  carousel: {
    minHeight: CAROUSEL_OVERLAP,
    marginTop: -CAROUSEL_OVERLAP,
    marginBottom: theme.spacing.m,
  },
}));
