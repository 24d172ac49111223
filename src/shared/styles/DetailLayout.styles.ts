import {StyleSheet} from 'react-native-unistyles';

/** How far the badge extends above the sheet. */
export const BADGE_OVERHANG = 23;

export const styles = StyleSheet.create(theme => ({
  screen: {flex: 1, backgroundColor: theme.colors.surface},
  hero: (height: number) => ({
    height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.primaryStrong,
  }),
  heroImage: {width: '100%', height: '100%'},
  heroDisc: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: theme.spacing.m,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.secondary,
  },
  sheet: (bottomInset: number) => ({
    gap: theme.spacing.l,
    marginTop: -theme.radii.sheet,
    padding: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.screenPadding + bottomInset,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  }),
  badge: {
    marginTop: -theme.spacing.screenPadding - BADGE_OVERHANG,
    marginBottom: -theme.spacing.xs,
  },
  topBar: (topInset: number, isOpaque: boolean) => ({
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.s,
    paddingTop: topInset,
    paddingHorizontal: theme.spacing.screenPadding,
    paddingBottom: theme.spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: isOpaque ? theme.colors.divider : 'transparent',
    backgroundColor: isOpaque ? theme.colors.surface : 'transparent',
  }),
  topBarTitle: {flex: 1},
}));
