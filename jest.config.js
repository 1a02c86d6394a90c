const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper,
});

module.exports = {
  // The first screen test of a run compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/test/{rules,release}/*.test.ts'],
      setupFiles: ['<rootDir>/test/rules/seed.ts'],
      moduleNameMapper,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
