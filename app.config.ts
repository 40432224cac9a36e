import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.volvelle.journal';

const config: ExpoConfig = {
  name: 'Volvelle',
  slug: 'volvelle',
  scheme: 'volvelle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
};

export default config;
