import {StyleSheet} from 'react-native-unistyles';

const BADGE_OVERLAP = 10;

export const styles = StyleSheet.create(theme => ({
  cover: (height: number) => ({
    height,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
  }),
  coverOverlay: (coverHeight: number) => ({
    position: 'absolute',
    top: 0,
    right: theme.spacing.cardPadding,
    left: theme.spacing.cardPadding,
    height: coverHeight + BADGE_OVERLAP,
    justifyContent: 'space-between',
  }),
  tagRow: {flexDirection: 'row', marginTop: 18, marginRight: 44},
  body: {
    gap: 2,
    paddingTop: 14,
    paddingHorizontal: theme.spacing.cardPadding,
    paddingBottom: 14,
  },
  captionRow: {flexDirection: 'row', alignItems: 'center', gap: 5},
  partner: {flex: 1},
  location: {maxWidth: '45%'},
  // The padding holds the button's hit slop, which ends at its parent's bounds.
  saveButton: {position: 'absolute', top: 6, right: 6, padding: 6},
}));
