const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|android|ios)/'],
  // A global lookup in Jest's sandbox is too slow for the DSP loops.
  sandboxInjectedGlobals: [
    'Math',
    'Number',
    'Infinity',
    'Array',
    'Error',
    'Object',
    'Float32Array',
    'Float64Array',
  ],
};

/** Many times faster than Babel, for code that needs none of its plugins. */
const SUCRASE = [
  '@sucrase/jest-plugin',
  { jsxRuntime: 'automatic', production: true },
];
const SUCRASE_PACKAGES =
  '@exodus|@gluestack-|@legendapp|@litertjs|@react-native-aria|@react-navigation|@shopify|mediabunny';
const BABEL_PACKAGES = 'react-native|@react-native|expo|@expo|@gorhom';

const ADAPTER_TESTS = '<rootDir>/services/device/**/*.test.ts';

const nodeProject = {
  ...commonConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/device/'],
  transform: { '\\.[jt]s$': SUCRASE },
  transformIgnorePatterns: ['/node_modules/(?!@exodus|@litertjs)'],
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
  transform: { [`/node_modules/(${SUCRASE_PACKAGES}).*\\.[jt]sx?$`]: SUCRASE },
  transformIgnorePatterns: [
    `/node_modules/(?!${SUCRASE_PACKAGES}|${BABEL_PACKAGES})`,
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
