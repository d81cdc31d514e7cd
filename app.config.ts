import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.fondly.journal';

// These repeat src/theme, because Expo evaluates this file without compiling its TypeScript imports.
const BACKGROUND_COLORS = { light: '#F5F5F2', dark: '#121412' };
const ACCENT_COLORS = { light: '#4F6648', dark: '#A3B899' };

const PHOTOS_USAGE = 'Fondly uses only the photos you choose, and keeps its copies on this phone.';
const SAVE_PHOTOS_USAGE = 'Fondly adds a reel or poster to your photos when you choose to save it.';
const CONTACTS_USAGE = 'Fondly fills in the name and birthday of the contact you choose. They stay on this phone.';
const FACE_ID_USAGE = 'Fondly uses Face ID to unlock your journal.';

const config: ExpoConfig = {
  name: 'Fondly',
  slug: 'fondly',
  scheme: 'fondly',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLORS.light,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // modules/backup-exclusion does the same for the data directory.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    icon: './assets/icon.png',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Disables cloud backup. From Android 12, a device-to-device transfer that the user starts ignores this flag.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE has to stay:
    // expo-screen-capture registers its callback at launch, which throws without it from Android 14.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications to remove what that adds.
    './plugins/withLocalNotificationsOnly',
    './plugins/withLegacyStorageLimit',
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 512 }],
    ['./plugins/withAndroidAccentColor', ACCENT_COLORS],
    ['expo-contacts', { contactsPermission: CONTACTS_USAGE }],
    ['expo-image-picker', { photosPermission: PHOTOS_USAGE, cameraPermission: false, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    // The app's text is English, so its layout must not be mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      { photosPermission: PHOTOS_USAGE, savePhotosPermission: SAVE_PHOTOS_USAGE, granularPermissions: [] },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLORS.light }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
};

export default config;
