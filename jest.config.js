const onPhone = require('./app/testing/jestProject');

// Each use of a global crosses Jest's sandbox, which took a sixth of a server test's time. These are passed to modules instead.
const sandboxInjectedGlobals = [
  'Array',
  'ArrayBuffer',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
  'Uint8Array',
];

const onNode = name => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.ts'],
  sandboxInjectedGlobals,
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
});

const server = {
  ...onNode('server'),
  setupFiles: ['./server/testing/optimiseWasmLate.ts'],
  globalSetup: './server/testing/makeTemplate.ts',
  globalTeardown: './server/testing/dropTemplate.ts',
};

module.exports = {
  testTimeout: 60_000,
  globalSetup: './scripts/steps/testData.mjs',
  projects: [onNode('contract'), server, onPhone('android'), onPhone('ios')],
};
