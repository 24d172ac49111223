import {StyleSheet} from 'react-native-unistyles';
import {createKufamStyle} from './typography';

export const styles = StyleSheet.create(theme => ({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignSelf: 'flex-start',
  },
  // Overlaps both ends by a point, so that no seam shows at fractional positions.
  body: (height: number) => ({
    height,
    flexShrink: 1,
    justifyContent: 'center',
    marginHorizontal: -1,
    paddingHorizontal: height / 8 + 1,
    backgroundColor: theme.colors.accent,
  }),
  text: (fontSize: number) => ({
    ...createKufamStyle('Bold', fontSize, Math.round(fontSize * 1.35)),
    color: theme.colors.onAccent,
  }),
}));
