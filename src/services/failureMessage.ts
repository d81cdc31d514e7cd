import { DisplayableError } from '../types/errors';
import type { Dependencies } from './dependencies';

export const UNREADABLE_PHOTO_MESSAGE = 'The file may be damaged, or not a photo.';
const LOW_STORAGE_BYTE_COUNT = 50_000_000;

/** Returns the cause of `error` in the user's words. */
export function describeFailure(
  { files }: Dependencies,
  error: unknown,
  defaultMessage: string = 'Your phone couldn’t finish this. Nothing was lost, so please try again.',
): string {
  if (error instanceof DisplayableError) {
    return error.message;
  }
  return files.getAvailableByteCount() < LOW_STORAGE_BYTE_COUNT
    ? 'Your phone is out of space. Free some up, then try again.'
    : defaultMessage;
}
