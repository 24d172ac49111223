import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  tile: {
    minHeight: 176,
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.xl,
    paddingVertical: 18,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.primaryStrong,
  },
  disc: (size: number) => ({
    position: 'absolute',
    right: theme.spacing.m,
    bottom: 14,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: theme.colors.secondary,
  }),
  trophy: {
    position: 'absolute',
    top: '-4%',
    left: '4%',
    transform: [{rotate: '8deg'}],
  },
  tickets: {
    position: 'absolute',
    bottom: '-2%',
    left: '-12%',
    transform: [{rotate: '-20deg'}],
  },
  details: (discSize: number) => ({
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: theme.spacing.m,
    paddingRight: discSize + theme.spacing.xs,
  }),
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.l,
    paddingRight: theme.spacing.s,
    borderRadius: 18,
    backgroundColor: theme.colors.onPrimary,
  },
  pillLabel: {flexShrink: 1},
}));
