// Bundles the website. Phones and `expo start` use Metro, which removes no unused code, and puts whatever two deferred
// screens share into the first download.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { rspack } from '@rspack/core';

const { resolve } = createRequire(import.meta.url);
const inApp = (...names) => path.join(import.meta.dirname, ...names);

export const OLDEST_BROWSERS = { chrome: '80', safari: '14' };

const compile = parser => ({
  loader: 'builtin:swc-loader',
  options: {
    isModule: 'unknown',
    transformImport: [{ libraryName: '@mdi/js', customName: 'icon?{{member}}!', camelToDashComponentName: false }],
    env: { targets: OLDEST_BROWSERS, bugfixes: true },
    jsc: { parser, assumptions: { setPublicClassFields: true }, transform: { react: { runtime: 'automatic' } } },
  },
});

const mayHoldWorklets = file => /\.[jt]sx?$/.test(file) && (file + readFileSync(file)).includes('react-native-reanimated');

// Reanimated learns what an animation depends on from this plugin, which only Babel can run.
const markWorklets = {
  loader: resolve('babel-loader'),
  options: {
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [[resolve('react-native-worklets/plugin'), { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]],
  },
};

export default {
  mode: 'production',
  context: inApp(),
  target: ['web', 'es2020'],
  entry: { app: './browser/start.js' },
  output: {
    publicPath: '/',
    filename: 'assets/[name]-[contenthash].js',
    chunkFilename: 'assets/part-[contenthash:10].js',
    clean: true,
    // The longest that a timer takes: a slow download is left to finish.
    chunkLoadTimeout: 2 ** 31 - 1,
  },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    alias: {
      'react-native$': 'react-native-web',
      // Its build is CommonJS, which would keep all of react-native-web.
      '@shopify/flash-list$': '@shopify/flash-list/src/FlashList',
    },
  },
  resolveLoader: { alias: { icon: inApp('tooling/iconLoader.js') } },
  module: {
    rules: [
      { test: mayHoldWorklets, use: markWorklets },
      {
        test: /\.[cm]?js$/,
        type: 'javascript/auto',
        resolve: { fullySpecified: false },
        use: compile({ syntax: 'ecmascript', jsx: true }),
      },
      { test: /\.ts$/, use: compile({ syntax: 'typescript' }) },
      { test: /\.tsx$/, use: compile({ syntax: 'typescript', tsx: true }) },
      { test: /\.png$/, type: 'asset/resource', generator: { filename: 'assets/[contenthash][ext]' } },
      // axios sends with XMLHttpRequest wherever there is one.
      { include: /axios.lib.adapters/, resolve: { alias: { './fetch.js': false } } },
      // Animated comes with two lists and an image that nothing here animates.
      {
        include: /react-native-web/,
        resolve: { alias: Object.fromEntries(['FlatList', 'SectionList', 'Image'].map(name => [`./components/Animated${name}`, false])) },
      },
      // A language's folder also holds what only the server says, and what only app.config.ts reads.
      { include: inApp('../contract/locales'), resolve: { alias: { './server': false, './permissions': false } } },
    ],
  },
  plugins: [
    new rspack.DefinePlugin({ __DEV__: false, 'process.env.EXPO_OS': '"web"' }),
    // Libraries, and the site's name, expect the `process.env` that Metro gives them.
    new rspack.BannerPlugin({ banner: 'self.process={env:{}};', raw: true, entryOnly: true }),
  ],
  node: { __filename: 'mock', global: true },
  performance: false,
};
