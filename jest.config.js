// Without this, Expo replaces the global fetch with a stub that never reaches the fake server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'sonner-native',
  'gifted-charts-core',
  'marked',
  'github-slugger',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/dev/testing/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/testing/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first test of a run with a cold cache waits for Babel to transform the app.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.{acceptance,platform}.test.{ts,tsx}']),
  ],
};
