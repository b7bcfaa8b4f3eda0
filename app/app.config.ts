import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type * as Languages from '../contract/language';
import phoneApp from '../contract/phoneApp.json';
import { version } from './package.json';

// Our mark is white on blue. An owner's logo lies on white, as it does on the website.
const BEHIND_LOGO = process.env.SITE_LOGO ? '#FFFFFF' : '#1565C0';

declare const __filename: string;

// Expo compiles this file, but not the TypeScript that it imports.
const { DEFAULT_LANGUAGE, LANGUAGES, LOCALES, PRODUCT_NAME, inEachLanguage } = requireTypeScript(
  '../contract/language.ts',
  __filename
) as typeof Languages;
const PURPOSES = LOCALES[DEFAULT_LANGUAGE].permissions;

// Phones hand a site's links to an app only over https.
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? '')?.[1];

// Android cannot exclude a path, so where /call and /whatsapp lie under a page, its id is matched by length. Those two are the
// server's redirects, and must stay in the browser.
const ID_LENGTHS: Record<string, number> = { '/item/': 8, '/shop/': 12 };
const androidPatterns = phoneApp.linkPaths.flatMap(path => {
  const idLength = ID_LENGTHS[path];
  return idLength ? ['', '/report'].map(rest => path + '.'.repeat(idLength) + rest) : `${path}.*`;
});

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug: phoneApp.scheme,
  version,
  scheme: phoneApp.scheme,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: inEachLanguage(language => ({ ios: LOCALES[language].permissions })),
  ios: {
    bundleIdentifier: phoneApp.id,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    // Asking about `tel` tells a cancelled call from a device with no dialer.
    infoPlist: { CFBundleDevelopmentRegion: DEFAULT_LANGUAGE, CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: phoneApp.id,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BEHIND_LOGO,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Finding the city needs no more than a coarse position.
      'android.permission.ACCESS_FINE_LOCATION',
      // For features of the notification library that the app does not use.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: androidPatterns.map(pathPattern => ({ scheme: 'https', host: linkHost, pathPattern })),
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BEHIND_LOGO }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: PURPOSES.NSCameraUsageDescription,
        photosPermission: PURPOSES.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but the library links CoreMotion, and Apple rejects a build that does so without a purpose.
        motionUsagePermission: PURPOSES.NSMotionUsageDescription,
      },
    ],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['image/*', 'text/plain'], multipleShareMimeTypes: ['image/*'] },
        ios: {
          enabled: true,
          appGroupId: `group.${phoneApp.id}`,
          extensionBundleIdentifier: `${phoneApp.id}.share`,
          activationRule: { supportsText: true, supportsImageWithMaxCount: phoneApp.photosPerShare },
        },
      },
    ],
    'expo-background-task',
    ['react-native-notify-kit', { android: { icons: [{ name: 'notification', path: './assets/notification-icon.png', type: 'small' }] } }],
    './tooling/withNativeSetup',
  ],
};

export default config;
