// Expo loads these eagerly for their side effects. The preset does not export its list, so
// test/release/bundler.test.ts checks this copy against the installed version.
const EAGER_PACKAGES = ['expo', 'expo-asset', 'expo-task-manager'];

// `lazyImports: true` would skip relative imports, which are what a library's index is made of.
const lazyImports = (specifier) => !EAGER_PACKAGES.includes(specifier);

module.exports = {
  presets: [['babel-preset-expo', { web: { lazyImports } }]],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
