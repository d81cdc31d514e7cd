import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Limits the storage permission to Android 10 and older, where saving to the photo library requires it. */
const withLegacyStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === PERMISSION_NAME) {
        Object.assign(attributes, { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' });
      }
    }
    return modConfig;
  });

export default withLegacyStorageLimit;
