import { yieldToEventLoop } from '../domain/batches';
import { listMonthShards } from '../domain/moment/momentQueries';
import type { KeyValueStorage } from '../types/adapters/keyValueStorage';
import { SCHEMA_VERSION, type Journal } from '../types/journal';
import {
  CURRENT_REVISION_KEY,
  getChunkKey,
  getManifestKey,
  isRevisionKey,
  joinShards,
  listChunkKeys,
  listManifestChunkKeys,
  parseShard,
  serializeShard,
  splitIntoChunks,
  splitIntoShards,
  type Manifest,
} from './storageFormat';

const MONTH_BATCH_SIZE = 12;

/** One stored state of the journal. */
export interface Revision {
  id: string;
  manifest: Manifest;
  journal: Journal;
}

export class NewerSchemaVersionError extends Error {}

/** Returns `undefined` when storage holds no journal. Throws when a key is missing. Follow it with `verifyMonths`. */
export async function readCurrentRevision(storage: KeyValueStorage): Promise<Revision | undefined> {
  const revisionId = await storage.getItem(CURRENT_REVISION_KEY);
  if (revisionId === null) {
    return undefined;
  }
  const manifestKey = getManifestKey(revisionId);
  const manifest: Manifest = JSON.parse(requireValue(manifestKey, await storage.getItem(manifestKey)));
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaVersionError(`schemaVersion must be at most ${SCHEMA_VERSION}, got ${manifest.schemaVersion}`);
  }

  const chunksByKey = new Map(await storage.multiGet(listManifestChunkKeys(manifest)));
  const shards = new Map<string, unknown>();
  for (const [shardName, location] of Object.entries(manifest.shards)) {
    const chunks = listChunkKeys(shardName, location).map((key) => requireValue(key, chunksByKey.get(key)));
    shards.set(shardName, parseShard(shardName, chunks.join('')));
  }
  return { id: revisionId, manifest, journal: joinShards(shards, manifest.mediaDirectoryName) };
}

/** Parses the records of every month, and throws when one is damaged. Yields between batches, so the app can render. */
export async function verifyMonths({ months }: Journal): Promise<void> {
  for (const [monthIndex, month] of listMonthShards(months).entries()) {
    if (monthIndex > 0 && monthIndex % MONTH_BATCH_SIZE === 0) {
      await yieldToEventLoop();
    }
    // Reading `moments` parses the month's records.
    if (month.moments.length === 0) {
      throw new Error(`The month shard at monthIndex ${monthIndex} has no moments`);
    }
  }
}

/**
 * Stores `journal` copy-on-write: the shards that differ from `baseRevision` go under new keys, and one
 * `setItem` then makes them current. An interruption at any step leaves one complete revision current.
 */
export async function writeRevision(
  storage: KeyValueStorage,
  revisionId: string,
  journal: Journal,
  baseRevision: Revision | undefined,
): Promise<Revision> {
  const manifest: Manifest = {
    schemaVersion: SCHEMA_VERSION,
    mediaDirectoryName: journal.mediaDirectoryName,
    shards: {},
  };
  const storedRevisionId = await storage.getItem(CURRENT_REVISION_KEY);
  // Storage can reset itself while the app runs. No shard of `baseRevision` is reusable then.
  const baseShards = baseRevision?.id === storedRevisionId ? splitIntoShards(baseRevision.journal) : undefined;
  const entries: [string, string][] = [];
  for (const [shardName, value] of splitIntoShards(journal)) {
    const baseLocation = baseRevision?.manifest.shards[shardName];
    if (baseLocation && baseShards?.get(shardName) === value) {
      manifest.shards[shardName] = baseLocation;
    } else {
      const chunks = splitIntoChunks(serializeShard(shardName, value));
      chunks.forEach((chunk, chunkIndex) => entries.push([getChunkKey(shardName, revisionId, chunkIndex), chunk]));
      manifest.shards[shardName] = { revisionId, chunkCount: chunks.length };
    }
  }
  entries.push([getManifestKey(revisionId), JSON.stringify(manifest)]);

  await storage.multiSet(entries);
  await switchCurrentRevision(storage, storedRevisionId, revisionId);
  return { id: revisionId, manifest, journal };
}

export async function deleteUnreferencedKeys(storage: KeyValueStorage, currentRevision: Revision): Promise<void> {
  const referencedKeys = new Set(listManifestChunkKeys(currentRevision.manifest));
  referencedKeys.add(getManifestKey(currentRevision.id));
  const storedKeys = await storage.getAllKeys();
  const unreferencedKeys = storedKeys.filter((key) => isRevisionKey(key) && !referencedKeys.has(key));
  if (unreferencedKeys.length > 0) {
    await storage.multiRemove(unreferencedKeys);
  }
}

async function switchCurrentRevision(
  storage: KeyValueStorage,
  previousRevisionId: string | null,
  revisionId: string,
): Promise<void> {
  try {
    await storage.setItem(CURRENT_REVISION_KEY, revisionId);
  } catch (error) {
    // iOS keeps the value of a failed write in memory and would persist it with the next successful one.
    await (previousRevisionId === null
      ? storage.multiRemove([CURRENT_REVISION_KEY])
      : storage.setItem(CURRENT_REVISION_KEY, previousRevisionId));
    throw error;
  }
}

function requireValue(key: string, value: string | null | undefined): string {
  if (value === null || value === undefined) {
    throw new Error(`Storage has no value for key ${key}`);
  }
  return value;
}
