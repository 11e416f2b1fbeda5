const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts', '<rootDir>/dev/testing/consoleCheck.ts'],
    clearMocks: true,
    // React reads these for every element, and a global lookup is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
    // The chat UI is published as untranspiled source, like the packages that the preset lists.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|@expo|', '|@expo|@flyerhq|'),
    ),
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // The other tests cover logic that is the same on both platforms.
    createProject('android', ['**/*.test.tsx', '**/src/native/*.test.ts']),
  ],
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first render in a file includes transpiling React Native.
  testTimeout: 60_000,
};
