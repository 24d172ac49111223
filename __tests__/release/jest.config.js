// These tests inspect the output of `npm run build`. They need no emulators.
const {projects} = require('../../jest.config');

const {transform} = projects.find(({displayName}) => displayName === 'node');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/__tests__/release'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 300_000,
  transform,
};
