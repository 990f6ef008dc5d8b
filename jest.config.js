const PACKAGES_WITH_UNTRANSPILED_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack-ui',
  '@noble',
  'nanoid',
  'color',
];

function defineProject({ displayName, platform, testMatch }) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['<rootDir>/test/native-mocks.ts'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.dev/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${PACKAGES_WITH_UNTRANSPILED_SOURCE.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Screens and device services run on both platforms. Other code has no platform branch.
const PLATFORM_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/lib/device/**/*.test.ts'];
const LOGIC_TESTS = ['<rootDir>/**/*.test.ts', '!**/lib/device/**'];

module.exports = {
  // With an empty cache, the first screen test of a worker also transpiles the whole app.
  testTimeout: 300_000,
  projects: [
    defineProject({ displayName: 'logic', platform: 'android', testMatch: LOGIC_TESTS }),
    defineProject({ displayName: 'android', platform: 'android', testMatch: PLATFORM_TESTS }),
    defineProject({ displayName: 'ios', platform: 'ios', testMatch: PLATFORM_TESTS }),
  ],
};
