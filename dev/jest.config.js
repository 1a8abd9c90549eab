module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
  globalSetup: '<rootDir>/jest.globalSetup.ts',
  // Reading a global is slow in Jest's sandbox, and drizzle reads this one for every part of a query.
  sandboxInjectedGlobals: ['Object'],
  testTimeout: 60_000,
};
