import type { Journal, MonthShard } from '../types/journal';

export const CURRENT_REVISION_KEY = 'currentRevisionId';

const MANIFEST_KEY_PREFIX = 'manifest:';
const SHARD_KEY_PREFIX = 'shard:';
const MONTH_SHARD_PREFIX = 'month-';

/** At most 1.5 MB in UTF-8. Android cannot read back a value over about 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;

type MonthRecords = Omit<MonthShard, 'summary'>;

export interface ShardLocation {
  /** The revision that last wrote the shard. */
  revisionId: string;
  chunkCount: number;
}

export interface Manifest {
  schemaVersion: number;
  mediaDirectoryName: string;
  shards: Record<string, ShardLocation>;
}

export function getManifestKey(revisionId: string): string {
  return `${MANIFEST_KEY_PREFIX}${revisionId}`;
}

export function getChunkKey(shardName: string, revisionId: string, chunkIndex: number): string {
  return `${SHARD_KEY_PREFIX}${shardName}:${revisionId}:${chunkIndex}`;
}

export function listChunkKeys(shardName: string, { revisionId, chunkCount }: ShardLocation): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(shardName, revisionId, chunkIndex));
}

export function listManifestChunkKeys(manifest: Manifest): string[] {
  return Object.entries(manifest.shards).flatMap(([shardName, location]) => listChunkKeys(shardName, location));
}

/** Whether `key` holds a manifest or a chunk of any revision. */
export function isRevisionKey(key: string): boolean {
  return key.startsWith(MANIFEST_KEY_PREFIX) || key.startsWith(SHARD_KEY_PREFIX);
}

/** Never splits a surrogate pair, because native storage would replace each half with U+FFFD. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const lastIndex = startIndex + MAX_CHUNK_LENGTH - 1;
    const startsSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > 0xffff;
    const endIndex = startsSurrogatePair ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Returns the value of each shard by shard name: one per month, and one per other collection. */
export function splitIntoShards(journal: Journal): Map<string, unknown> {
  const { months, mediaDirectoryName, ...collections } = journal;
  const shards = new Map<string, unknown>(Object.entries(collections));
  for (const [yearMonth, month] of Object.entries(months)) {
    shards.set(`${MONTH_SHARD_PREFIX}${yearMonth}`, month);
  }
  return shards;
}

/** A month is two lines of JSON, its summary and then its records. Any other shard is one line. */
export function serializeShard(shardName: string, value: unknown): string {
  if (!shardName.startsWith(MONTH_SHARD_PREFIX)) {
    return JSON.stringify(value);
  }
  const { summary, moments, photos } = value as MonthShard;
  return `${JSON.stringify(summary)}\n${JSON.stringify({ moments, photos })}`;
}

export function parseShard(shardName: string, text: string): unknown {
  return shardName.startsWith(MONTH_SHARD_PREFIX) ? parseMonthShard(text) : JSON.parse(text);
}

/** Parses the summary now, and the records on the first read of `moments` or `photos`, which can therefore throw. */
function parseMonthShard(text: string): MonthShard {
  const lineEndIndex = text.indexOf('\n');
  // Holds the JSON until it is parsed, so that the text can then be garbage collected.
  let records: string | MonthRecords = text.slice(lineEndIndex + 1);

  function getRecords(): MonthRecords {
    if (typeof records === 'string') {
      records = JSON.parse(records) as MonthRecords;
    }
    return records;
  }

  return {
    summary: JSON.parse(text.slice(0, lineEndIndex)),
    get moments() {
      return getRecords().moments;
    },
    get photos() {
      return getRecords().photos;
    },
  };
}

/** The inverse of `splitIntoShards`. Records were validated when they were saved and are not validated again. */
export function joinShards(shards: Map<string, unknown>, mediaDirectoryName: string): Journal {
  const months: Record<string, MonthShard> = {};
  const collections: Record<string, unknown> = {};
  for (const [shardName, value] of shards) {
    if (shardName.startsWith(MONTH_SHARD_PREFIX)) {
      months[shardName.slice(MONTH_SHARD_PREFIX.length)] = value as MonthShard;
    } else {
      collections[shardName] = value;
    }
  }
  return { ...collections, months, mediaDirectoryName } as Journal;
}
