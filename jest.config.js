const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'emoji-regex',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  // Metro's order, so that an import resolves to the same file here as on the phone.
  moduleFileExtensions: ['js', 'jsx', 'json', 'ts', 'tsx', 'mjs', 'cjs', 'node'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // The preset's pattern leaves out .mjs, which is all that emoji-regex ships.
  transform: { '\\.mjs$': 'babel-jest' },
  fakeTimers: { enableGlobally: true },
  // The first screen test of a worker transpiles the navigator and every screen it opens.
  testTimeout: 120_000,
};
