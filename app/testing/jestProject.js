const path = require('node:path');

const app = path.resolve(__dirname, '..');
const packageFile = (name, file) => path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

/** Runs the app's tests on that platform's code paths. */
module.exports = platform => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    // Names the folder of the transform cache, which the two phones share.
    id: 'app',
    roots: [app],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: packageFile('react-native-worklets', 'jest/resolver.js'),
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        require.resolve('./sharedBabel'),
        { ...babelOptions, configFile: path.join(app, 'babel.config.js'), plugins: [require.resolve('./importAsRequire')] },
      ],
    },
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^axios$': packageFile('axios', 'dist/node/axios.cjs'),
      // These builds are marked as ES modules, which Jest will not transform once they are enabled for the embedded database.
      '^@react-navigation/([\\w-]+)$': '<rootDir>/node_modules/@react-navigation/$1/src/index.tsx',
      '^(react-native-(?:reanimated|worklets))$': '<rootDir>/node_modules/$1/src/index.ts',
      // As Metro does: only its source has worklets that Babel can find.
      '^react-native-draggable-flatlist$': packageFile('react-native-draggable-flatlist', 'src/index.tsx'),
      '^its-fine$': require.resolve('its-fine'),
      '^ws$': require.resolve('ws'),
      '^react-native-gesture-handler/ReanimatedSwipeable$': packageFile(
        'react-native-gesture-handler',
        'src/components/ReanimatedSwipeable'
      ),
    },
    setupFiles: [require.resolve('./nodeNetwork.js'), ...preset.setupFiles, packageFile('react-native-gesture-handler', 'jestSetup.js')],
    setupFilesAfterEnv: [require.resolve('./device.js')],
  };
};
