const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/device/emptyStylesheet.js',
  '^@/(.*)$': '<rootDir>/$1',
};

/** Runs test/device/ under jest-expo's preset for `platform`. */
const createDeviceProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/device/**/*.test.{ts,tsx}'],
  // Repeats the preset's caller, and adds the React Compiler as in a build.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/unit/configurePropertyTests.ts'],
      moduleNameMapper,
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
