const onPhone = require('./app/testing/jestProject');

const onNode = name => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
});

module.exports = {
  testTimeout: 60_000,
  projects: [onNode('contract'), onNode('server'), onPhone('android'), onPhone('ios')],
};
