const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** Packages that ship Flow, JSX or only ES modules. Metro compiles every package; Jest needs them named. */
const UNCOMPILED = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@tanstack',
  'standard-navigation',
  'd3-[^/]+',
  'internmap',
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
  testEnvironment: './test/phone/support/environment.cjs',
  resolver: 'react-native-reanimated/jest/resolver',
  // The patched source that Metro reads. Jest would pick the CommonJS build, which is not patched.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'apps/mobile/babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  // Each library's own stand-in for its native half.
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '@shopify/react-native-skia/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/phone/support/setup.ts'],
  // Testing Library moves this clock as it waits, so a slow machine changes no result.
  fakeTimers: { enableGlobally: true },
  // The first test to open a screen also compiles it.
  testTimeout: 180_000,
};
