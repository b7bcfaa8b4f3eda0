const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

// Each list runs from the bottom up: a folder may import only those before it.
const SERVER_LAYERS = [
  'db',
  'gateways',
  'http',
  'notices',
  'media',
  'accounts',
  'shops',
  'catalogue',
  'contact',
  'orders',
  'business',
  'moderation',
  'erasure',
  'site',
];
const APP_LAYERS = ['utils', 'repositories', 'services', 'contexts', 'hooks', 'screens', 'navigation'];

const forbid = (target, from) => ({ target: `./${target}`, from: from.map(folder => `./${folder}`) });
const layered = (root, layers) =>
  layers.slice(0, -1).map((layer, i) =>
    forbid(
      `${root}/${layer}`,
      layers.slice(i + 1).map(above => `${root}/${above}`)
    )
  );

const zones = [
  forbid('contract', ['app', 'server']),
  forbid('app', ['server']),
  forbid('server', ['app']),
  ...layered('server', SERVER_LAYERS),
  // What `serve` runs must never reach a stand-in.
  ...[...SERVER_LAYERS, 'areas.ts', 'server.ts', 'cli/realServer.ts'].map(part => forbid(`server/${part}`, ['server/demo'])),
  ...layered('app', APP_LAYERS),
  forbid('app/components', ['app/repositories', 'app/services', 'app/screens', 'app/navigation']),
  forbid('app/screens', ['app/repositories', 'app/services']),
];

const RAW_CONTROLS = ['Button', 'Pressable', 'Switch', 'TouchableHighlight', 'TouchableOpacity', 'TouchableWithoutFeedback'];
const USE_TOUCHABLE = 'Build controls on Touchable, which takes a double tap as one.';

const TYPED = ['**/*.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/'] },
  expo,
  { settings: { 'import/ignore': ['node_modules'] }, rules: { 'no-console': 'error' } },
  // Only Metro inlines environment variables.
  { ignores: ['app/**'], rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: TYPED,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The type checker covers these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPED,
    ignores: TESTS,
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'MemberExpression[property.name="only"], CallExpression[callee.name=/^f(it|describe)$/]', message: 'Run every test.' },
        { selector: 'MemberExpression[property.name="retryTimes"], Property[key.name="retries"]', message: 'Mend a flaky test.' },
      ],
    },
  },
  {
    files: ['contract/**', 'app/services/**', 'app/repositories/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: ['react'], patterns: ['node:*'] }] },
  },
  {
    files: ['app/**/*.tsx'],
    ignores: TESTS,
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['app/**/*.tsx'],
    // A photo's drag handle is held, never pressed.
    ignores: [...TESTS, 'app/components/Touchable.tsx', 'app/screens/selling/photos/PhotoTile.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['react-native', 'react-native-gesture-handler'].map(name => ({ name, importNames: RAW_CONTROLS, message: USE_TOUCHABLE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXOpeningElement[name.name=/^(App)?Text$/] > JSXAttribute[name.name="onPress"]', message: USE_TOUCHABLE },
      ],
    },
  },
]);
