const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import only those after it. */
const LAYERS = ['app', 'components', 'context', 'lib', 'constants'];
const PRODUCT = ['index.tsx', ...LAYERS];
const PRODUCT_FILES = ['index.tsx', ...LAYERS.map((layer) => `${layer}/**`)];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'lib/persistence', from: 'lib/store' },
  { target: PRODUCT, from: ['test', 'dev', 'scripts'] },
];

const realDevice = {
  group: ['**/real-*'],
  message: 'Only the entry point imports the real device.',
};
const noReact = {
  group: ['react', 'react-native*', 'expo*', '@expo/*', '@react-native*'],
  message: 'Rules are kept free of React and of the platform.',
};
const importOrder = {
  groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  alphabetize: { order: 'asc', caseInsensitive: true },
  named: true,
};
const restrict = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-phones', '.expo', 'android', 'ios', 'test-results']),
  expo,
  { rules: { 'import/order': ['error', importOrder] } },
  { files: PRODUCT_FILES, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['app/**', 'components/**', 'context/**'], rules: restrict(realDevice) },
  {
    files: ['lib/**', 'constants/**'],
    ignores: ['lib/device/real-*'],
    rules: restrict(realDevice, noReact),
  },
  {
    files: ['lib/engine/**'],
    rules: restrict({
      regex: '^(?!\\./|decimal\\.js$)',
      message: 'The engine imports only decimal.js.',
    }),
  },
]);
