const babelJest = require('babel-jest');

/**
 * babel-jest, with one cache for both phones. Babel takes minutes over React Native and its libraries, and its output depends on the
 * platform only where it inlines EXPO_OS.
 */
exports.createTransformer = options => {
  const forThisPhone = babelJest.createTransformer(options);
  const forEither = babelJest.createTransformer({ ...options, caller: { ...options.caller, platform: 'android' } });
  const babelFor = source => (source.includes('EXPO_OS') ? forThisPhone : forEither);
  return {
    canInstrument: true,
    getCacheKey: (source, file, jest) => babelFor(source).getCacheKey(source, file, { ...jest, configString: '' }),
    process: (source, file, jest) => babelFor(source).process(source, file, jest),
  };
};
