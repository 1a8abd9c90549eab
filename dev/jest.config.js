module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
  globalSetup: '<rootDir>/jest.globalSetup.ts',
  testTimeout: 60_000,
};
