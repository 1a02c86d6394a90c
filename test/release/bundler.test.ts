import { transformSync } from '@babel/core';
import sdkPackages from 'expo/bundledNativeModules.json';
import babelConfig from '@/babel.config';

const PACKAGES = ['expo', ...Object.keys(sdkPackages)];

function eagerPackages(presets) {
  const source = PACKAGES.map(
    (name, index) => `import { a as a${index} } from '${name}'; a${index}();`,
  );
  const { code } = transformSync(source.join('\n'), {
    presets,
    configFile: false,
    compact: false,
    filename: 'probe.js',
    caller: { name: 'metro', platform: 'web', supportsStaticESM: false },
  });
  return [...code.matchAll(/^var \w+ = require\("(.+)"\)/gm)].map(([, name]) => name);
}

test('the web bundle loads eagerly just the packages that Expo does', () => {
  const expected = eagerPackages([['babel-preset-expo', { lazyImports: true }]]);
  expect(expected).toContain('expo-asset');
  expect(eagerPackages(babelConfig.presets)).toEqual(expected);
});
