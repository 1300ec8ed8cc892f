const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** Packages that ship Flow, JSX or only ES modules. Metro compiles every package; Jest needs them named. */
const UNCOMPILED = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@lucide',
  '@react-navigation',
  'standard-navigation',
  'p-retry',
  'is-network-error',
  'nanoid',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir,
  roots: ['test/phone'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The patched source that Metro reads. Jest would pick the CommonJS build, which is not patched.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  transform: {
    // Jest has no UI thread, and making worklets of these libraries is the slowest part of a first run.
    'node_modules/react-native-(reanimated|worklets)/.+\\.(js|tsx?)$': [
      'babel-jest',
      { presets: ['module:@react-native/babel-preset'] },
    ],
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'apps/mobile/babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/phone/support/setup.ts'],
  // Testing Library moves this clock as it waits, so a slow machine changes no result.
  fakeTimers: { enableGlobally: true },
  // The first test to open a screen also compiles it.
  testTimeout: 180_000,
};
