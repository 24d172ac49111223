import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create(theme => ({
  outerDisc: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: theme.colors.primaryContainer,
  }),
  innerDisc: {
    width: '74%',
    height: '74%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.secondary,
  },
  subject: {transform: [{rotate: '-8deg'}]},
  sparkles: {position: 'absolute', top: '5%', right: '1%'},
  leftAccent: {
    position: 'absolute',
    bottom: '12%',
    left: '-2%',
    transform: [{rotate: '-14deg'}],
  },
  rightAccent: {position: 'absolute', right: '-1%', bottom: '15%'},
}));
