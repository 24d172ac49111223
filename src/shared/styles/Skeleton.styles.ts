import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  list: {
    flexShrink: 1,
    gap: theme.spacing.cardGap,
    overflow: 'hidden',
    paddingTop: 6,
    paddingHorizontal: theme.spacing.screenPadding,
  },
  card: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  cover: {
    height: 164,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.surfaceMuted,
  },
  logo: {opacity: 0.25},
  row: {flexDirection: 'row', alignItems: 'center', padding: 10},
  thumbnail: {
    width: 88,
    height: 88,
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors.surfaceMuted,
  },
  lines: {
    flexGrow: 1,
    gap: theme.spacing.m,
    padding: theme.spacing.cardPadding,
  },
  line: (width: `${number}%`, height: number) => ({
    width,
    height,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  }),
  detail: {flex: 1, overflow: 'hidden'},
  hero: (height: number) => ({height}),
  panel: {
    height: 180,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.background,
  },
  sweep: {position: 'absolute', top: 0, bottom: 0, left: -160, width: 160},
}));
