import {StyleSheet} from 'react-native-unistyles';

/** Half the height of an offer card. */
const CAROUSEL_OVERLAP = 128;

export const styles = StyleSheet.create(theme => ({
  header: {
    gap: theme.spacing.m,
    paddingBottom: CAROUSEL_OVERLAP + theme.spacing.m,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.m,
  },
  carousel: {
    marginTop: -CAROUSEL_OVERLAP,
    marginBottom: theme.spacing.sectionGap,
  },
}));
