// Exports the production bundles for both phone platforms, and checks their contents and size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';
import { runInTempDirectory } from './tempDirectory';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|\/node_modules\/react-native-web\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runCommand('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory]);
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;

  // If Metro changed its path format, FORBIDDEN_SOURCE_PATTERN would match nothing and the check would always pass.
  assert.ok(sources.includes(ENTRY_SOURCE), `${platform} source map does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(forbiddenSources.length === 0, `${platform} bundle has forbidden sources:\n${forbiddenSources.join('\n')}`);
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `${platform} bundle must not exceed ${MAX_BUNDLE_BYTE_COUNT} bytes, got ${byteCount}`,
  );
  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB from ${sources.length} sources`);
}

void runInTempDirectory((outputDirectory) => {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
});
