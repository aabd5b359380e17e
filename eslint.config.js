const typescriptParser = require('@typescript-eslint/parser');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each layer of src/ and the other layers that it may import.
const ALLOWED_IMPORTS = {
  domain: [],
  platform: ['domain'],
  database: ['domain', 'platform'],
  i18n: ['domain', 'platform'],
  services: ['domain', 'platform', 'database', 'i18n'],
  ui: ['domain', 'i18n'],
  features: ['domain', 'platform', 'services', 'i18n', 'ui'],
  app: ['domain', 'platform', 'services', 'i18n', 'ui', 'features'],
};

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  );
  const patterns = [
    {
      regex: `^@/(${forbiddenLayers.join('|')})/`,
      message: `${layer} may import only: ${allowedLayers.join(', ')}.`,
    },
    { regex: '^@/platform/expo/', message: 'Only index.ts imports the Expo adapters.' },
    { regex: '^@test/', message: 'src/ must not import test/.' },
    {
      regex: '^\\.\\./(?!(\\.\\./)+(assets|modules)/)',
      message: 'Import from another directory through @/.',
    },
  ];
  if (['domain', 'database', 'services'].includes(layer)) {
    patterns.push({
      regex: '^(react|expo)($|[-/])',
      message: `${layer} must not import React or a native module.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['.cache', '**/.expo', 'android', 'ios', 'dist', 'src/i18n/locales'] },
  expoConfig,
  // eslint-config-expo sets up TypeScript for .ts and .tsx only.
  { files: ['**/*.mts'], languageOptions: { parser: typescriptParser } },
  {
    rules: {
      // The type checker reports these, and resolves package exports correctly.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'no-unused-vars': 'off', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
]);
