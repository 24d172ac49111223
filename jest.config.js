const {availableParallelism} = require('node:os');

// Local times in tests are Vienna times on every machine.
process.env.TZ = 'Europe/Vienna';
// Lets the real Firebase SDK reach the emulators through Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const NODE_TEST_DIRECTORIES = ['backend', 'backoffice', 'contracts', 'dev'];
const APP_TEST_DIRECTORIES = {
  ios: ['acceptance', 'features', 'native', 'navigation', 'shared', 'store'],
  // The other features have no code that depends on the platform.
  android: ['acceptance', 'features/Auth', 'features/Todo', 'native'],
};

/** Prefixes of the packages that ship ES modules or untranspiled source. */
const APP_TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@legendapp',
  'uuid',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@reduxjs',
  'firebase',
  '@firebase',
];

function createTestMatch(directories) {
  return directories.map(
    directory => `<rootDir>/__tests__/${directory}/**/*.test.ts?(x)`,
  );
}

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: createTestMatch(APP_TEST_DIRECTORIES[platform]),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `/node_modules/(?!${APP_TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      'react-native-unistyles/mocks',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpApp.ts'],
  };
}

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/__tests__'],
  testMatch: createTestMatch(NODE_TEST_DIRECTORIES),
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!kdbush|supercluster)'],
  setupFiles: ['<rootDir>/__tests__/support/setUpNode.ts'],
};

/** Runs alone, because it saturates the emulators. */
const loadProject = {
  ...nodeProject,
  displayName: 'load',
  testMatch: createTestMatch(['load']),
};

module.exports = {
  testTimeout: 300_000,
  // The tests wait for the emulators much of the time, so every core gets a worker.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    nodeProject,
    loadProject,
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
