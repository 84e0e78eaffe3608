// Contract tests need a real server, so jest.config.js leaves them out.
module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/__tests__/contracts/*.test.js'],
  testTimeout: 30_000,
};
