const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Phone code, outermost first. A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'core'];

const TOOLING_IMPORTS = {
  regex: '^@/(dev|test|simulation|scripts|training)/|^node:',
  message: 'Tooling must not reach the phone bundle.',
};
const DEVICE_ADAPTER_IMPORTS = {
  regex: '^@/services/device/',
  message: 'Only index.ts selects the device adapters.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react($|-)|expo|@expo|@react-)',
  message: 'Reach the platform through an interface in services/.',
};
const PARENT_IMPORTS = {
  regex: '^\\.\\./',
  message: 'Import from another directory through @/.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, PARENT_IMPORTS, ...patterns] },
      ],
    },
  };
}

function matchOuterLayers(layer) {
  return {
    regex: `^@/(${LAYERS.slice(0, LAYERS.indexOf(layer)).join('|')})/`,
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  };
}

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', 'dist', '**/.expo'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js', 'scripts/**', 'training/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  restrictImports('app', [DEVICE_ADAPTER_IMPORTS]),
  ...['components', 'hooks'].map((layer) =>
    restrictImports(layer, [matchOuterLayers(layer), DEVICE_ADAPTER_IMPORTS]),
  ),
  ...['store', 'services', 'core'].map((layer) =>
    restrictImports(layer, [
      matchOuterLayers(layer),
      DEVICE_ADAPTER_IMPORTS,
      PLATFORM_IMPORTS,
    ]),
  ),
  restrictImports('services/device', [matchOuterLayers('services')]),
]);
