const ESM_PACKAGES = [
  '@bam.tech',
  '@invertase',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'immer',
  'kdbush',
  'nitro-core',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  // `StatusBar` keeps its last immediate between tests. Passing a fake one to the real
  // `clearImmediate` corrupts Node's count of immediates, and the next one never runs.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  testTimeout: 30_000,
};
