const appConfig = require('../../apps/mobile/jest.config');

const androidProject = appConfig.projects.find(({ displayName }) => displayName === 'android');

module.exports = {
  ...androidProject,
  rootDir: '../../apps/mobile',
  roots: ['<rootDir>/../../e2e/android'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: appConfig.testTimeout,
  globalSetup: require.resolve('./support/startServer.ts'),
  globalTeardown: require.resolve('./support/stopServer.ts'),
  setupFilesAfterEnv: [require.resolve('./support/setup.ts'), ...androidProject.setupFilesAfterEnv],
};
