import * as z from 'zod';

import { momentSchema, photoSchema } from '../../types/entities';
import { SCHEMA_VERSION } from '../../types/journal';
import { mapInBatches, type Checkpoint } from '../batches';
import { backupDocumentSchema, DOCUMENT_FILE_NAME, listMediaPaths, type BackupDocument } from './backupDocument';
import { BackupError, describeLocation, type BackupProblem } from './backupError';
import { assertReferentialIntegrity } from './references';

const DECODE_CHUNK_BYTE_COUNT = 64 * 1024;
const MEDIA_PATH_FIELDS: readonly unknown[] = ['localUri', 'photoUri', 'posterLocalUri', 'fileUri'];
const REMOTE_URL_PATTERN = /^(https?:|ftp:)?\/\//i;
/** Matches an absolute path, a drive letter or URL scheme, and a parent directory segment. */
const PATH_TRAVERSAL_PATTERN = /^[/\\]|:|(^|[/\\])\.\.([/\\]|$)/;

const newerDocumentSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** The collections that take seconds to validate in a large journal, and are therefore validated in batches. */
const largeCollectionsSchema = z.looseObject({ moments: z.array(z.unknown()), photos: z.array(z.unknown()) });

/** Drops unknown fields and reads `null` as an absent field. Throws a `BackupError` for the first problem. */
export async function parseBackupDocument(bytes: Uint8Array, checkpoint: Checkpoint): Promise<BackupDocument> {
  const text = await decodeText(bytes, checkpoint);
  const value = convertSyntaxError(() => replaceNulls(JSON.parse(text)));
  await checkpoint();
  return validateBackupDocument(value, checkpoint);
}

export async function validateBackupDocument(value: unknown, checkpoint: Checkpoint): Promise<BackupDocument> {
  if (newerDocumentSchema.safeParse(value).success) {
    throw new BackupError('newerVersion');
  }
  const { moments, photos, ...otherFields } = parseValue(largeCollectionsSchema, value, []);
  const backup = {
    ...parseValue(backupDocumentSchema, { ...otherFields, moments: [], photos: [] }, []),
    moments: await mapInBatches(moments, checkpoint, (moment, index) =>
      parseValue(momentSchema, moment, ['moments', index]),
    ),
    photos: await mapInBatches(photos, checkpoint, (photo, index) => parseValue(photoSchema, photo, ['photos', index])),
  };
  await assertReferentialIntegrity(backup, checkpoint);
  assertNoReservedPath(backup);
  return backup;
}

/** `path` is the location of `value` in the document. */
function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, path: readonly PropertyKey[]): Output {
  const result = schema.safeParse(value, { reportInput: true });
  if (!result.success) {
    throw convertSchemaError(result.error, path);
  }
  return result.data;
}

/** Decodes in chunks, because Expo implements `TextDecoder` in JavaScript. */
async function decodeText(bytes: Uint8Array, checkpoint: Checkpoint): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let startOffset = 0; startOffset < bytes.length; startOffset += DECODE_CHUNK_BYTE_COUNT) {
    const endOffset = startOffset + DECODE_CHUNK_BYTE_COUNT;
    const options = { stream: endOffset < bytes.length };
    chunks.push(convertSyntaxError(() => decoder.decode(bytes.subarray(startOffset, endOffset), options)));
    await checkpoint();
  }
  return chunks.join('');
}

/** Returns the result of `readValue`, and rethrows its error as the `invalidJson` problem. */
function convertSyntaxError<Value>(readValue: () => Value): Value {
  try {
    return readValue();
  } catch {
    throw new BackupError('invalidJson');
  }
}

/** Replaces every `null` with `undefined`, in place. A `JSON.parse` reviver takes several times as long. */
function replaceNulls(value: unknown): unknown {
  if (typeof value === 'object' && value !== null) {
    const fields = value as Record<string, unknown>;
    for (const key in fields) {
      if (typeof fields[key] === 'object') {
        fields[key] = replaceNulls(fields[key]);
      }
    }
  }
  return value ?? undefined;
}

function convertSchemaError({ issues: [issue] }: z.ZodError, parentPath: readonly PropertyKey[]): BackupError {
  const location = describeLocation([...parentPath, ...(issue?.path ?? [])]);
  if (issue?.code === 'too_big') {
    const limit = issue.maximum.toLocaleString('en') + (issue.origin === 'string' ? ' characters' : '');
    return new BackupError('valueTooLarge', `The limit is ${limit}. ${location}`);
  }
  return new BackupError(classifyInvalidField(issue?.path.at(-1), issue?.input), location);
}

/** Only selects the message: the schema has already rejected `value`. */
function classifyInvalidField(fieldName: unknown, value: unknown): BackupProblem {
  if (!MEDIA_PATH_FIELDS.includes(fieldName) || typeof value !== 'string') {
    return 'invalidRecord';
  }
  if (REMOTE_URL_PATTERN.test(value)) {
    return 'remotePath';
  }
  return PATH_TRAVERSAL_PATTERN.test(value) ? 'unsafePath' : 'invalidRecord';
}

/** A media file with the name of the document or of a page would be a duplicate entry in the next export. */
function assertNoReservedPath(backup: BackupDocument): void {
  const reservedPath = listMediaPaths(backup).find(
    (mediaPath) => mediaPath.endsWith(DOCUMENT_FILE_NAME) || mediaPath.endsWith('.html'),
  );
  if (reservedPath) {
    throw new BackupError('invalidRecord', `${reservedPath} isn’t a photo or a video.`);
  }
}
