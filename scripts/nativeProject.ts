import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];

interface ExpoModuleList {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function runPackageBinary(commandArguments: string[], workingDirectory: string): string {
  return execFileSync('npx', commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
}

function queryAutolinking<Output>(command: string): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(runPackageBinary(commandArguments, PROJECT_DIRECTORY));
}

/** Writes `ios` and `android` into the empty `outputDirectory`, leaving the working tree unchanged. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runPackageBinary(['expo', 'prebuild', '--no-install'], outputDirectory);
}

/** Returns the Gradle project directory of every library that the Android build links from npm or from modules/. */
export function listAndroidLibraryDirectories(): string[] {
  const { modules } = queryAutolinking<ExpoModuleList>('resolve');
  const { reactNativePath, dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

export function findExistingFiles(directories: string[], relativePaths: string[]): string[] {
  return directories
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)))
    .filter((filePath) => existsSync(filePath));
}
