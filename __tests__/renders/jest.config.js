// Reassure runs the *.perf.tsx files with the iOS preset of the app tests.
const {projects} = require('../../jest.config');

module.exports = {
  ...projects.find(({displayName}) => displayName === 'ios'),
  rootDir: '../..',
  testTimeout: 300_000,
};
