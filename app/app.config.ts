import type { ExpoConfig } from 'expo/config';
import phoneApp from '../contract/phoneApp.json';

const BLUE = '#1565C0';

const PURPOSES = {
  fr: {
    NSCameraUsageDescription: 'L’appareil photo sert à photographier les articles que vous vendez.',
    NSPhotoLibraryUsageDescription: 'Vos photos servent à illustrer vos annonces et votre profil.',
    NSLocationWhenInUseUsageDescription: 'Votre position sert à trouver votre ville. Elle ne quitte pas ce téléphone.',
  },
  en: {
    NSCameraUsageDescription: 'The camera is used to photograph the items you sell.',
    NSPhotoLibraryUsageDescription: 'Your photos are used for your listings and your profile.',
    NSLocationWhenInUseUsageDescription: 'Your location is used to find your city. It never leaves this phone.',
  },
};

// Phones hand a site's links to an app only over https.
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? '')?.[1];

const config: ExpoConfig = {
  name: 'Marché Congo',
  slug: 'marche-congo',
  version: '0.1.0',
  scheme: 'marchecongo',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { fr: { ios: PURPOSES.fr }, en: { ios: PURPOSES.en } },
  ios: {
    bundleIdentifier: phoneApp.id,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    // Asking about `tel` tells a cancelled call from a device with no dialer.
    infoPlist: { CFBundleDevelopmentRegion: 'fr', CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: phoneApp.id,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/monochrome-icon.png', backgroundColor: BLUE },
    // Finding the city needs no more than a coarse position.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.ACCESS_FINE_LOCATION'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: phoneApp.linkPaths.map(pathPrefix => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BLUE }],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: PURPOSES.fr.NSCameraUsageDescription,
        photosPermission: PURPOSES.fr.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.fr.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
