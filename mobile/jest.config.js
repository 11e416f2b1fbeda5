const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    clearMocks: true,
    // The chat UI is published as untranspiled source, like the packages that the preset lists.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|@expo|', '|@expo|@flyerhq|'),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first render in a file includes transpiling React Native.
  testTimeout: 60_000,
};
