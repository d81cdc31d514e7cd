import path from 'node:path';

import { runCommand } from './runCommand';

type PlatformName = 'apple' | 'android';

interface ExpoModule {
  packageName: string;
  /** Apple only. */
  modules?: { class: string }[];
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function queryAutolinking<Output>(command: string, platformName: PlatformName): Output {
  return JSON.parse(runCommand('expo-modules-autolinking', [command, '--platform', platformName, '--json']));
}

function listExpoModules(platformName: PlatformName): ExpoModule[] {
  return queryAutolinking<{ modules: ExpoModule[] }>('resolve', platformName).modules;
}

/** Returns the native classes that the build registers for the Expo module `moduleName`. */
export function listLinkedClassNames(moduleName: string, platformName: PlatformName): string[] {
  const expoModule = listExpoModules(platformName).find(({ packageName }) => packageName === moduleName);
  const { modules = [], projects = [] } = expoModule ?? {};
  return [
    ...modules.map((entry) => entry.class),
    ...projects.flatMap((project) => project.modules.map((entry) => entry.classifier)),
  ];
}

/** Returns the Gradle project directory of every library that the Android build links from npm or from modules/. */
export function listAndroidLibraryDirectories(): string[] {
  const { reactNativePath, dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...listExpoModules('android').flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}
