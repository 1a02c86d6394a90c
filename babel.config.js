module.exports = {
  // `lazyImports: true` would skip relative imports, which are what a library's index is made of.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
