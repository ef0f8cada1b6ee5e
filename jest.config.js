const sharedConfig = {
  roots: ['app', 'components', 'constants', 'hooks', 'lib', 'test'].map(
    (directory) => `<rootDir>/${directory}`,
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro bundles this source file. Babel misses the worklets of the prebuilt one.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', preset: 'jest-expo', testMatch: ['**/*.test.ts'] },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      setupFiles: [...sharedConfig.setupFiles, '<rootDir>/test/pin-clock.ts'],
      testMatch: ['**/*.test.tsx'],
    })),
  ],
};
