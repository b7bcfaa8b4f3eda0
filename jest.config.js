const onPhone = require('./app/testing/jestProject');

const onNode = name => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
});

const server = {
  ...onNode('server'),
  globalSetup: './server/testing/makeTemplate.ts',
  globalTeardown: './server/testing/dropTemplate.ts',
};

module.exports = {
  testTimeout: 60_000,
  globalSetup: './scripts/steps/testData.mjs',
  projects: [onNode('contract'), server, onPhone('android'), onPhone('ios')],
};
