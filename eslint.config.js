const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

// Each list runs from the bottom up: a folder may import only those before it.
const SERVER_LAYERS = [
  'db',
  'gateways',
  'core',
  'http',
  'notices',
  'media',
  'accounts',
  'shops',
  'listings',
  'search',
  'prices',
  'saved',
  'alerts',
  'contact',
  'sharing',
  'orders',
  'business',
  'screening',
  'moderation',
  'upkeep',
  'erasure',
  'overview',
  'site',
];
const APP_LAYERS = ['utils', 'domain', 'repositories', 'services', 'contexts', 'queries', 'hooks', 'screens', 'navigation'];

const forbid = (target, from) => ({ target: `./${target}`, from: from.map(folder => `./${folder}`) });
const layered = (root, layers) =>
  layers.slice(0, -1).map((layer, i) =>
    forbid(
      `${root}/${layer}`,
      layers.slice(i + 1).map(above => `${root}/${above}`)
    )
  );

const serverFoldersAbove = layer => SERVER_LAYERS.slice(SERVER_LAYERS.indexOf(layer) + 1).map(above => `server/${above}`);

const zones = [
  forbid('contract', ['app', 'server']),
  forbid('app', ['server']),
  forbid('server', ['app']),
  // Publishing a listing writes its search tokens, so search/indexing is the one part of search that lies below listings.
  ...layered('server', SERVER_LAYERS).filter(({ target }) => target !== './server/listings'),
  forbid('server/listings', serverFoldersAbove('search')),
  { ...forbid('server/listings', ['server/search']), except: ['./indexing'] },
  forbid('server/search/indexing', ['server/listings']),
  // What `serve` runs must never reach a stand-in.
  ...[...SERVER_LAYERS, 'areas.ts', 'server.ts', 'cli/realServer.ts'].map(part => forbid(`server/${part}`, ['server/demo'])),
  ...layered('app', APP_LAYERS),
  forbid('app/components', ['app/repositories', 'app/services', 'app/screens', 'app/navigation']),
  forbid('app/screens', ['app/repositories', 'app/services']),
];

const RAW_CONTROLS = ['Button', 'Pressable', 'Switch', 'TouchableHighlight', 'TouchableOpacity', 'TouchableWithoutFeedback'];
const USE_QUERIES = "Calls and their keys belong in the resource's file in app/queries/.";
const USE_TOUCHABLE = 'Build controls on Touchable, which takes a double tap as one.';

const PER_LANGUAGE_CODE = [
  { selector: 'MemberExpression[property.name=/^toLocale(Date|Time)?String$/]', message: 'Use contract/formats.ts.' },
  {
    selector: 'BinaryExpression:matches([left.name="language"], [left.property.name="language"]) > Literal.right[value=/./]',
    message: 'What differs by language belongs in contract/locales/.',
  },
];

const TYPED = ['**/*.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/'] },
  expo,
  { settings: { 'import/ignore': ['node_modules'] }, rules: { 'no-console': 'error' } },
  // Only Metro inlines environment variables.
  { ignores: ['app/**'], rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['app/browser/*.js'], languageOptions: { globals: globals.browser } },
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
    files: ['{app,contract,server}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'contract/formats.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PER_LANGUAGE_CODE] },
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
    files: serverFoldersAbove('http').map(folder => `${folder}/**`),
    ignores: [...TESTS, 'server/*/routes.ts', 'server/search/cache/**', 'server/site/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: ['**/http/*'], message: 'Only routes use http/. Rules use core/.' }] }],
    },
  },
  {
    files: ['contract/**', 'app/domain/**', 'app/services/**', 'app/repositories/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: ['react'], patterns: ['node:*'] }] },
  },
  {
    files: ['components', 'hooks', 'screens', 'navigation'].map(layer => `app/${layer}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/queries/useApi*'], allowTypeImports: true, message: USE_QUERIES },
            { group: ['**/services/api/queries'], importNames: ['replyKey', 'pagesKey'], message: USE_QUERIES },
          ],
        },
      ],
      'no-restricted-properties': ['error', { object: 'api', message: USE_QUERIES }, { property: 'refresh', message: USE_QUERIES }],
    },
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
    ignores: [...TESTS, 'app/components/ui/{Touchable,Overlay}.tsx', 'app/screens/listings/selling/photos/PhotoTile.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['react-native', 'react-native-gesture-handler'].map(name => ({ name, importNames: RAW_CONTROLS, message: USE_TOUCHABLE })),
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use Sheet or Overlay: on iOS, one Modal after another can block the screen.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...PER_LANGUAGE_CODE,
        { selector: 'JSXOpeningElement[name.name=/^(App)?Text$/] > JSXAttribute[name.name="onPress"]', message: USE_TOUCHABLE },
      ],
    },
  },
]);
