import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inRoot, mustRun } from './shell.mjs';

const { id } = JSON.parse(readFileSync(inRoot('contract/phoneApp.json'), 'utf8'));
const OWNER = { SITE_NAME: 'Zando Été', SITE_LOGO: 'logo.png' };
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

function checkAndroid(main) {
  const read = (...file) => readFileSync(path.join(main, ...file), 'utf8');
  const manifest = read('AndroidManifest.xml');
  assert.deepEqual(matches(manifest, /permission\.(\w+)"(?! tools:node="remove")/g), [
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(matches(manifest, /action\.(SEND\w*)/g), ['SEND', 'SEND_MULTIPLE']);
  assert.ok(read('res/values/strings.xml').includes(`>${OWNER.SITE_NAME}<`), "the app lacks its owner's name");
  assert.match(read('res/values/colors.xml'), /"iconBackground">#FFFFFF/);
  assert.match(manifest, /host="market.example" android:pathPattern="\/item\//);
  assert.match(read('java', ...id.split('.'), 'MainApplication.kt'), /configureNetwork\(this\)\s+loadReactNative/);
  assert.equal(matches(read('java', ...id.split('.'), 'MainActivity.kt'), /(prepareShare)[^}]*super\./g).length, 2);
  for (const file of ['java/marketplace/Network.kt', 'java/marketplace/Shares.kt', 'res/drawable-xhdpi/notification.png'])
    assert.ok(existsSync(path.join(main, file)), `${file} is missing`);
}

function checkIos(ios) {
  const name = path.parse(readdirSync(ios).find(entry => entry.endsWith('.xcodeproj'))).name;
  const read = file => readFileSync(path.join(ios, name, file), 'utf8');
  for (const file of ['Info.plist', 'Supporting/fr.lproj/InfoPlist.strings', 'Supporting/en.lproj/InfoPlist.strings'])
    for (const purpose of ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'])
      assert.ok(read(file).includes(`NS${purpose}UsageDescription`), `${file} states no purpose for ${purpose}`);
  assert.match(read('Info.plist'), /BGTaskSchedulerPermittedIdentifiers[^]*<string>processing</);
  assert.match(read(`${name}.entitlements`), /applinks:market.example[^]*application-groups/);
  assert.doesNotMatch(read(`${name}.entitlements`), /aps-environment/);
}

/** Generates both native projects from a copy of the app's settings, and checks what the app relies on. */
export function checkPrebuild() {
  const copy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  const app = path.join(copy, 'app');
  try {
    for (const entry of ['app.config.ts', 'package.json', 'assets', 'tooling'])
      cpSync(inRoot('app', entry), path.join(app, entry), { recursive: true });
    for (const folder of ['node_modules', 'contract']) symlinkSync(inRoot(folder), path.join(copy, folder), 'junction');
    const env = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: 'https://market.example' };
    mustRun('expo', ['prebuild', '--no-install'], { cwd: app, env: { ...env, ...OWNER } });
    checkAndroid(path.join(app, 'android/app/src/main'));
    // Expo generates no iOS project on Windows.
    if (process.platform !== 'win32') checkIos(path.join(app, 'ios'));
  } finally {
    rmSync(copy, { recursive: true });
  }
}
