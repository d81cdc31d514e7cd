import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

type ManifestApplication = AndroidConfig.Manifest.ManifestApplication & { provider?: { $: Record<string, string> }[] };

const { Manifest, Permissions } = AndroidConfig;

const FIREBASE_PROVIDER_NAME = 'com.google.firebase.provider.FirebaseInitProvider';

/** Declared by firebase-messaging, a Maven dependency of expo-notifications. */
const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

/** Declared by ShortcutBadger, which expo-notifications calls only from `setBadgeCountAsync`. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Without its init provider Firebase never starts. The flags also stop it from registering if other code starts it. */
const withoutFirebaseInitialization: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application: ManifestApplication = Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherProviders = application.provider?.filter(({ $ }) => $['android:name'] !== FIREBASE_PROVIDER_NAME) ?? [];
    application.provider = [
      ...otherProviders,
      {
        $: {
          'android:name': FIREBASE_PROVIDER_NAME,
          'android:authorities': '${applicationId}.firebaseinitprovider',
          'tools:node': 'remove',
        },
      },
    ];
    Manifest.addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    Manifest.addMetaDataItemToMainApplication(application, 'firebase_data_collection_default_enabled', 'false');
    return modConfig;
  });

/** Removes the push and badge support that expo-notifications adds unconditionally. */
const withLocalNotificationsOnly: ConfigPlugin = (config) => {
  config = withoutPushEntitlement(config);
  config = withoutFirebaseInitialization(config);
  return Permissions.withBlockedPermissions(config, [PUSH_PERMISSION, ...LAUNCHER_BADGE_PERMISSIONS]);
};

export default withLocalNotificationsOnly;
