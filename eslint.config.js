const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];
const UI_LAYERS = ['screens', 'navigation', 'layouts', 'components', 'hooks'];

/** Imports point one way: screens, then services, then stores, then domain. */
const FORBIDDEN_IMPORTS = {
  domain: [...UI_LAYERS, 'services', 'stores', 'platform', 'i18n'],
  api: [...UI_LAYERS, 'services', 'stores'],
  i18n: [...UI_LAYERS, 'services', 'stores'],
  platform: [...UI_LAYERS, 'services', 'stores'],
  stores: [...UI_LAYERS, 'services'],
  services: UI_LAYERS,
  components: ['screens', 'navigation'],
  hooks: ['screens', 'navigation'],
  layouts: ['screens'],
};

const importZones = [
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench', 'server'] },
  { target: 'dev', from: 'server' },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map((name) => `src/${name}`),
  })),
];

const packageRoots = ['lucide-react-native', 'heroui-native', 'date-fns', 'es-toolkit'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import a subpath: Metro bundles the whole package root.',
  }),
);

module.exports = defineConfig(
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '{ios,android}',
    'src/api/generated',
    'src/uniwind-types.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, and they would parse every dependency.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: packageRoots }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', '__DEV__'],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packageRoots, patterns: ['react*', 'expo*', 'zustand', 'axios', '**/sdk.gen'] },
      ],
    },
  },
);
