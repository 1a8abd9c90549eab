/** Rules, storage and sync need no renderer. Components and screens run once per platform. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  // Metro loads this package's `react-native` entry. Its `main` is precompiled for an older Reanimated.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
}));

module.exports = {
  projects: [logicProject, ...platformProjects],
  testTimeout: 60_000,
  // The default leaves one core unused, so a machine with two would run one file at a time.
  maxWorkers: '100%',
};
