// An entry point imports this module first: it must run before any StyleSheet.create.
import {StyleSheet} from 'react-native-unistyles';
import {darkTheme, lightTheme, type AppTheme} from './themes';

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: AppTheme;
    dark: AppTheme;
  }
}

StyleSheet.configure({
  themes: {light: lightTheme, dark: darkTheme},
  settings: {adaptiveThemes: true},
});
