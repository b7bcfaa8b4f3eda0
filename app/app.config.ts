import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Marché Congo',
  slug: 'marche-congo',
  version: '0.1.0',
  scheme: 'marchecongo',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', lang: 'fr' },
};

export default config;
