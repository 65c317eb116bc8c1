/** Name prefixes of the packages that resolve to ES modules, JSX or Flow under React Native. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'color',
  'cpf-cnpj-validator',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // Vitest runs the other *.test.ts files.
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jest-setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 60_000,
  // One per platform. Jest's default on two cores is a single worker.
  maxWorkers: 2,
};
