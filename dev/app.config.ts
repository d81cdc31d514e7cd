import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { isPublicConfig: true, skipPlugins: true });

// This project only serves JavaScript. Plugins and icons belong to the native build, which uses the root project.
const config: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
  android: { package: appConfig.android?.package },
  web: { favicon: '../assets/icon.png' },
  plugins: [],
};

export default config;
