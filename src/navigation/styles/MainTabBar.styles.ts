import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  bar: (bottomInset: number) => ({
    flexDirection: 'row',
    paddingBottom: Math.max(bottomInset, 6),
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  }),
  tabContainer: {flex: 1},
  tab: {minHeight: 50, alignItems: 'center', gap: 1, paddingTop: 9},
  indicatorSlot: {
    position: 'absolute',
    top: -1,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
