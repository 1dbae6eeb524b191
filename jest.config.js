const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|android|ios)/'],
  // A global lookup in Jest's sandbox is too slow for the DSP loops.
  sandboxInjectedGlobals: ['Math'],
};

const ADAPTER_TESTS = '<rootDir>/services/device/**/*.test.ts';

const nodeProject = {
  ...commonConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/device/'],
  transform: { '\\.[jt]s$': '<rootDir>/test/esbuildTransformer.js' },
  transformIgnorePatterns: ['/node_modules/(?!@litertjs)'],
};

const createPhoneProject = (platform) => ({
  ...commonConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx', ADAPTER_TESTS],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/setup.ts',
  ],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gluestack-|@legendapp|@gorhom|@shopify|@litertjs))',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
});

module.exports = {
  projects: [nodeProject, ...['ios', 'android'].map(createPhoneProject)],
  maxWorkers: '100%',
  // The first run transforms React Native and its libraries inside a test.
  testTimeout: 300_000,
};
