const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/**',
  'e2e/**',
  'benchmarks/**',
  'integration/**',
  'faults/**',
];

const NON_PRODUCTION_IMPORT = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'Production code must not import dev or test modules.',
};
const SERVER_IMPORT = { regex: '(^|/)server/', message: 'The app imports only @domain from the server.' };

/** Imports point one way: navigation and providers, features, components and services, constants and utils. */
function restrictImports(files, forbiddenLayers) {
  const layerImport = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
    message: 'This layer must not import a higher one.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORT, SERVER_IMPORT, layerImport] }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.cache', '**/.expo', 'android', 'ios', 'src/services/api/schema.ts'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@domain/', '^@/'], ['^\\.']] },
      ],
      // TypeScript checks these, several times faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js', 'plugins/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  restrictImports(['index.ts', 'src/**'], ['dev']),
  restrictImports(['src/features/**'], ['navigation', 'providers']),
  restrictImports(['src/components/**', 'src/services/**'], ['navigation', 'providers', 'features']),
  restrictImports(
    ['src/constants/**', 'src/utils/**'],
    ['navigation', 'providers', 'features', 'components', 'services'],
  ),
]);
