// Checks the local Expo modules as far as is possible without a mobile SDK. It parses them and does not compile them.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listLinkedClassNames } from './autolinking';
import { runCommand } from './runCommand';

const MODULES_DIRECTORY = 'modules';

const PLATFORMS = [
  { name: 'apple', sourceDirectory: 'ios', language: 'swift', extension: '.swift' },
  { name: 'android', sourceDirectory: 'android/src', language: 'kotlin', extension: '.kt' },
] as const;

type Platform = (typeof PLATFORMS)[number];

interface SyntaxMatch {
  metaVariables: { single: { NODE: { range: { start: { line: number } } } } };
}

function listSourcePaths(directory: string, platform: Platform): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(platform.extension))
    .map((relativePath) => path.join(directory, relativePath));
}

function findSyntaxErrors(sourcePath: string, { language }: Platform): string[] {
  // The parser recovers with an ERROR node, or with an empty node in place of a missing token.
  const invalidNode = { pattern: '$$NODE', any: [{ kind: 'ERROR' }, { regex: '^$' }] };
  const rule = {
    any: [
      { kind: 'source_file', has: { ...invalidNode, stopBy: 'end' } },
      { kind: 'ERROR', pattern: '$$NODE' },
    ],
  };
  const inlineRules = JSON.stringify({ id: 'syntax-error', language, rule });
  const output = runCommand('ast-grep', ['scan', '--json', '--inline-rules', inlineRules, sourcePath]);
  const matches: SyntaxMatch[] = JSON.parse(output);
  const lineNumbers = new Set(matches.map((match) => match.metaVariables.single.NODE.range.start.line + 1));
  return [...lineNumbers].map((lineNumber) => `${sourcePath}:${lineNumber}: ${language} syntax error`);
}

function findLinkingErrors(moduleName: string, platform: Platform): string[] {
  const sourceDirectory = path.join(MODULES_DIRECTORY, moduleName, platform.sourceDirectory);
  if (!existsSync(sourceDirectory)) {
    return [];
  }
  const classNames = listLinkedClassNames(moduleName, platform.name);
  if (classNames.length === 0) {
    return [`${moduleName}: autolinking finds no module class for platform ${platform.name}`];
  }
  console.log(`${platform.name}: ${moduleName} links ${classNames.join(', ')}`);

  const sourcePaths = listSourcePaths(sourceDirectory, platform);
  return classNames
    .map((className) => path.join(...className.split('.')) + platform.extension)
    .filter((expectedPath) => !sourcePaths.some((sourcePath) => sourcePath.endsWith(path.sep + expectedPath)))
    .map((expectedPath) => `${moduleName}: a linked class has no source file ${expectedPath}`);
}

function checkPlatform(platform: Platform): string[] {
  const sourcePaths = listSourcePaths(MODULES_DIRECTORY, platform);
  console.log(`${platform.name}: parsing ${sourcePaths.length} ${platform.extension} files`);
  return [
    ...sourcePaths.flatMap((sourcePath) => findSyntaxErrors(sourcePath, platform)),
    ...readdirSync(MODULES_DIRECTORY).flatMap((moduleName) => findLinkingErrors(moduleName, platform)),
  ];
}

function readMedia3Version(packageDirectory: string): string | undefined {
  const buildScript = readFileSync(path.join(packageDirectory, 'android/build.gradle'), 'utf8');
  return /androidxMedia3Version = "(.+)"/.exec(buildScript)?.[1];
}

function findMedia3VersionErrors(): string[] {
  const expectedVersion = readMedia3Version('node_modules/expo-video');
  const actualVersion = readMedia3Version(path.join(MODULES_DIRECTORY, 'reel-encoder'));
  return actualVersion === expectedVersion
    ? []
    : [`reel-encoder: androidxMedia3Version must be ${expectedVersion}, as in expo-video, got ${actualVersion}`];
}

const errors = [...PLATFORMS.flatMap(checkPlatform), ...findMedia3VersionErrors()];
errors.forEach((error) => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
