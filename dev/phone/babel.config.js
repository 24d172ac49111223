module.exports = {
  presets: ['babel-preset-expo'],
  // With another root, Unistyles drops the app's styles without an error.
  plugins: [['react-native-unistyles/plugin', {root: '../../src'}]],
};
