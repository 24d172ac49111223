import {StyleSheet} from 'react-native-unistyles';
import type {ColorName} from '@/shared/styles/themes';

export const styles = StyleSheet.create(theme => ({
  screen: {flex: 1, backgroundColor: theme.colors.surfaceMuted},
  header: (topInset: number) => ({
    zIndex: 1,
    gap: 6,
    paddingTop: topInset,
    paddingBottom: 10,
    borderBottomLeftRadius: theme.radii.card,
    borderBottomRightRadius: theme.radii.card,
    backgroundColor: theme.colors.background,
    boxShadow: theme.shadows.floating,
  }),
  headerContent: {paddingHorizontal: theme.spacing.screenPadding},
  searchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.s,
  },
  search: {minWidth: 0, flexGrow: 1, flexBasis: 140},
  // The map continues behind the header's rounded corners.
  mapArea: {flex: 1, marginTop: -theme.radii.card},
  topOverlay: {
    position: 'absolute',
    top: theme.radii.card + theme.spacing.l,
    right: theme.spacing.screenPadding,
    left: theme.spacing.screenPadding,
    alignItems: 'center',
  },
  pill: (background: ColorName) => ({
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    paddingHorizontal: theme.spacing.l,
    paddingVertical: theme.spacing.s,
    borderRadius: 22,
    backgroundColor: theme.colors[background],
    boxShadow: theme.shadows.floating,
  }),
  pillText: {flexShrink: 1},
  bottomOverlay: {
    position: 'absolute',
    right: 0,
    bottom: theme.spacing.m,
    left: 0,
    gap: theme.spacing.m,
  },
  locateButton: {
    alignSelf: 'flex-end',
    marginRight: theme.spacing.screenPadding,
  },
  pinCard: {
    marginHorizontal: theme.spacing.screenPadding,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  cardBadge: {marginRight: theme.spacing.xxxl, marginBottom: theme.spacing.xs},
  cardSaveButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: theme.spacing.s,
  },
}));
