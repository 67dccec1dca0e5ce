const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/mocks/stylesheet.ts',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
  '^expo-crypto$': '<rootDir>/test/support/mocks/expo-crypto.ts',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

/** Tests that need React Native (*.test.tsx) run once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // A test's time includes transpiling the modules that it loads lazily, when the cache is cold.
  testTimeout: 300_000,
  // Each test file loads the whole app, and Jest retains that memory until its worker restarts.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      roots,
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
