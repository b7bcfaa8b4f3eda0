// An Expo config plugin, for what no library's own plugin can set. scripts/steps/prebuild.mjs checks its output.
const fs = require('node:fs');
const path = require('node:path');
const { withFinalizedMod, withMainActivity, withMainApplication, withPlugins } = require('expo/config-plugins');

/** Fails the build if a new Expo template no longer has the line. */
function insertBefore(source, line, addition) {
  if (source.includes(addition)) return source;
  if (!source.includes(line)) throw new Error(`The native template has no "${line}".`);
  return source.replace(line, addition + line);
}

const editing = change => config => ({ ...config, modResults: { ...config.modResults, contents: change(config.modResults.contents) } });

const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    marketplace.prepareShare(this, intent, isRestored = false)
    super.onNewIntent(intent)
  }

`;

const callNetworkSetup = editing(source => insertBefore(source, '    loadReactNative(this)', '    marketplace.configureNetwork(this)\n'));

const callShareSetup = editing(source =>
  insertBefore(
    insertBefore(source, '  override fun onCreate(', ON_NEW_INTENT),
    '    super.onCreate(null)',
    '    marketplace.prepareShare(this, intent, isRestored = savedInstanceState != null)\n'
  )
);

function copyKotlin(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/java/marketplace');
  fs.cpSync(path.join(__dirname, 'android'), folder, { recursive: true });
  return config;
}

/** Left alone, iOS's share sheet would offer "expo-sharing-extension". */
function nameShareExtension(config) {
  const file = path.join(config.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
  fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(/(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/, `$1${config.name}`));
  return config;
}

module.exports = config =>
  withPlugins(config, [
    [withMainApplication, callNetworkSetup],
    [withMainActivity, callShareSetup],
    [withFinalizedMod, ['android', copyKotlin]],
    [withFinalizedMod, ['ios', nameShareExtension]],
  ]);
