// Generates the native projects in a temporary directory, and checks every setting that privacy depends on.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { listAndroidLibraryDirectories } from './autolinking';
import { PROJECT_DIRECTORY, runCommand } from './runCommand';
import { runInTempDirectory } from './tempDirectory';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type Attributes = Record<string, string | undefined>;

const { Manifest } = AndroidConfig;

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CONTACTS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Both are disabled in the manifest. Review any addition for the requests that it sends on its own. */
const EXPECTED_GOOGLE_SERVICE_ARTIFACTS = [
  'com.android.installreferrer:installreferrer',
  'com.google.firebase:firebase-messaging',
];
const GOOGLE_SERVICE_ARTIFACT_PATTERN =
  /(?<=(?:implementation|api)[ (]+['"])com\.(?:google\.firebase|google\.android\.gms|android\.installreferrer):[\w-]+/g;

const EXPECTED_USAGE_DESCRIPTIONS = {
  NSContactsUsageDescription:
    'Fondly fills in the name and birthday of the contact you choose. They stay on this phone.',
  NSFaceIDUsageDescription: 'Fondly uses Face ID to unlock your journal.',
  // A build phase of expo-dev-launcher removes this key from release builds, provided that its text is unchanged.
  NSLocalNetworkUsageDescription:
    'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
  NSPhotoLibraryAddUsageDescription: 'Fondly adds a reel or poster to your photos when you choose to save it.',
  NSPhotoLibraryUsageDescription: 'Fondly uses only the photos you choose, and keeps its copies on this phone.',
};

/** Writes `ios` and `android` into the empty `outputDirectory`, leaving the working tree unchanged. */
function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install'], outputDirectory);
}

function findExistingFiles(directories: string[], relativePaths: string[]): string[] {
  return directories
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)))
    .filter((filePath) => existsSync(filePath));
}

function checkSetting(settingName: string, actual: unknown, expected: unknown): void {
  // The wrapper object puts `settingName` into the diff.
  assert.deepEqual({ [settingName]: actual }, { [settingName]: expected });
  console.log(`ok ${settingName}`);
}

function findAttributes(elements: { $: Attributes }[] | undefined, name: string): Attributes | undefined {
  return elements?.find(({ $ }) => $['android:name'] === name)?.$;
}

/** Follows Gradle's manifest merger: the union of all manifests, minus the entries that the app's removes. */
function mergePermissions(appManifest: AndroidManifest, libraryManifests: AndroidManifest[]): string[] {
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])])
    .map(({ $ }) => $['android:name']);
  return [...new Set(declaredNames)]
    .filter((name) => findAttributes(appManifest.manifest['uses-permission'], name)?.['tools:node'] !== 'remove')
    .sort();
}

async function checkAndroidLibraries(appManifest: AndroidManifest): Promise<void> {
  const directories = listAndroidLibraryDirectories();
  const manifestPaths = findExistingFiles(directories, [
    'src/main/AndroidManifest.xml',
    'src/release/AndroidManifest.xml',
  ]).filter((filePath) => readFileSync(filePath, 'utf8').includes('<uses-permission'));
  const libraryManifests = await Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
  const serviceArtifacts = findExistingFiles(directories, ['build.gradle', 'build.gradle.kts']).flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(GOOGLE_SERVICE_ARTIFACT_PATTERN) ?? [],
  );

  checkSetting('Android permissions', mergePermissions(appManifest, libraryManifests), EXPECTED_ANDROID_PERMISSIONS);
  checkSetting('Google service artifacts', serviceArtifacts.sort(), EXPECTED_GOOGLE_SERVICE_ARTIFACTS);
}

function checkAndroidManifest(appManifest: AndroidManifest): void {
  const application: { $: Attributes; provider?: { $: Attributes }[] } =
    Manifest.getMainApplicationOrThrow(appManifest);
  const permissions = appManifest.manifest['uses-permission'];
  const storagePermission = findAttributes(permissions, 'android.permission.WRITE_EXTERNAL_STORAGE');
  const firebaseProvider = findAttributes(application.provider, 'com.google.firebase.provider.FirebaseInitProvider');

  checkSetting('allowBackup', application.$['android:allowBackup'], 'false');
  checkSetting('WRITE_EXTERNAL_STORAGE maxSdkVersion', storagePermission?.['android:maxSdkVersion'], '29');
  checkSetting('FirebaseInitProvider', firebaseProvider?.['tools:node'], 'remove');
  for (const flagName of [
    'expo.modules.updates.ENABLED',
    'firebase_data_collection_default_enabled',
    'firebase_messaging_auto_init_enabled',
  ]) {
    checkSetting(flagName, Manifest.getMainApplicationMetaDataValue(appManifest, flagName), 'false');
  }
}

function checkGradleProperties(filePath: string): void {
  const storageSize = readFileSync(filePath, 'utf8').match(/^AsyncStorage_db_size_in_MB=(.*)$/m)?.[1];
  checkSetting('AsyncStorage_db_size_in_MB', storageSize, '512');
}

function checkIosTarget(targetDirectory: string): void {
  const infoPlist = plist.parse(readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8'));
  const entitlements = plist.parse(readFileSync(path.join(targetDirectory, 'Fondly.entitlements'), 'utf8'));
  const usageEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  checkSetting('iOS usage descriptions', Object.fromEntries(usageEntries), EXPECTED_USAGE_DESCRIPTIONS);
  checkSetting('iOS entitlements', Object.keys(entitlements), []);
  checkSetting('RCTAsyncStorageExcludeFromBackup', infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  checkSetting('NSAllowsArbitraryLoads', infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  checkSetting('UIBackgroundModes', infoPlist.UIBackgroundModes, undefined);
  checkSetting('UIFileSharingEnabled', infoPlist.UIFileSharingEnabled, undefined);
}

void runInTempDirectory(async (outputDirectory) => {
  generateNativeProjects(outputDirectory);
  const manifestPath = path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml');
  const appManifest = await Manifest.readAndroidManifestAsync(manifestPath);

  await checkAndroidLibraries(appManifest);
  checkAndroidManifest(appManifest);
  checkGradleProperties(path.join(outputDirectory, 'android/gradle.properties'));
  checkIosTarget(path.join(outputDirectory, 'ios/Fondly'));
});
