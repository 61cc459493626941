const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const standIns = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Stand-ins are handed in by an entry point; shipped code never imports them.',
};
const app = {
  regex: '^(@/|react|expo|(\\.\\./)+(src|app)/)',
  message: 'Only the app may import the app, React or Expo.',
};
const server = { regex: '^(pg$|express$|(\\.\\./)+server/)', message: 'Only the server may import this.' };
const data = {
  regex: '^@/(storage|services|sync)/',
  allowTypeImports: true,
  message: 'Screens reach data through hooks.',
};
const dateFnsIndex = {
  regex: '^date-fns$',
  message: 'Import by subpath, such as date-fns/format: Metro bundles every module that the index exports.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, dateFnsIndex] }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'test-results/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // The compiler checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['domain/**'], standIns, app, server),
  restrictImports(['server/**'], standIns, app),
  restrictImports(['index.ts', 'src/**'], standIns, server),
  restrictImports(['app/**', 'src/components/**'], standIns, server, data),
]);
