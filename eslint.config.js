const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_CODE = {
  regex: '^@(dev|test)/|^(\\.\\./)+(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB to the bundle.',
};
const TRANSPORT = {
  regex: '^(axios|@react-native-async-storage/async-storage)$',
  message: 'Screens and components reach the network and storage through hooks.',
};
const REACT = {
  regex: '^(react|react-native|expo)$',
  message: 'src/domain holds pure rules.',
};

const USER_INTERFACE = ['app', 'components'];
const REACT_LAYERS = [...USER_INTERFACE, 'hooks', 'contexts'];

const restrictLayers = (layers) => ({
  regex: `^@/(${layers.join('|')})/`,
  allowTypeImports: true,
  message: 'Imports point one way: screen, hook, then store, sync or api, then domain.',
});

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [DEV_CODE, ICON_BARREL, ...patterns] }],
  },
});

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', '.cache', 'src/api/generated']),
  globalIgnores(['test-results', 'playwright-report']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // React Navigation is typed through an empty interface; Playwright requires `({}, provide)`.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // tsc reports these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(['index.ts', 'src/**']),
  restrictImports(['src/{app,components}/**'], TRANSPORT),
  restrictImports(['src/{store,sync,api,services}/**'], restrictLayers(REACT_LAYERS)),
  restrictImports(
    ['src/domain/**'],
    REACT,
    restrictLayers([...REACT_LAYERS, 'store', 'sync', 'api', 'services']),
  ),
]);
