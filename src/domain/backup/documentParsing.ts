import * as z from 'zod';

import { SCHEMA_VERSION } from '../../types/journal';
import { backupDocumentSchema, DOCUMENT_FILE_NAME, listMediaPaths, type BackupDocument } from './backupDocument';
import { BackupError, describeLocation, type BackupProblem } from './backupError';
import { assertReferentialIntegrity } from './references';

const MEDIA_PATH_FIELDS: readonly unknown[] = ['localUri', 'photoUri', 'posterLocalUri', 'fileUri'];
const REMOTE_URL_PATTERN = /^(https?:|ftp:)?\/\//i;
/** Matches an absolute path, a drive letter or URL scheme, and a parent directory segment. */
const PATH_TRAVERSAL_PATTERN = /^[/\\]|:|(^|[/\\])\.\.([/\\]|$)/;

const newerDocumentSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** Drops unknown fields and reads `null` as an absent field. Throws a `BackupError` for the first problem. */
export function parseBackupDocument(bytes: Uint8Array): BackupDocument {
  return validateBackupDocument(parseJson(bytes));
}

export function validateBackupDocument(value: unknown): BackupDocument {
  if (newerDocumentSchema.safeParse(value).success) {
    throw new BackupError('newerVersion');
  }
  const { data: backup, error } = backupDocumentSchema.safeParse(value, { reportInput: true });
  if (error) {
    throw convertSchemaError(error);
  }
  assertReferentialIntegrity(backup);
  assertNoReservedPath(backup);
  return backup;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes), (_key, value) => value ?? undefined);
  } catch {
    throw new BackupError('invalidJson');
  }
}

function convertSchemaError({ issues: [issue] }: z.ZodError): BackupError {
  const location = describeLocation(issue?.path ?? []);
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
