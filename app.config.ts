import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fondly',
  slug: 'fondly',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: 'app.fondly.journal' },
  android: { package: 'app.fondly.journal', allowBackup: false },
};

export default config;
