import type { PickedImage } from '../../types/adapters/media';
import { timestampSchema } from '../../types/fieldSchemas';
import type { Timestamp } from '../../types/time';
import { toTimestamp } from '../time/timestamps';

/** Returns `undefined` for a missing or invalid date. A date without an offset is read in the device's zone. */
export function parseTakenAt({ exifDateTime = '', exifUtcOffset }: Omit<PickedImage, 'path'>): Timestamp | undefined {
  const dateAndTime = exifDateTime.replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T');
  if (!timestampSchema.safeParse(`${dateAndTime}Z`).success) {
    return undefined;
  }
  const candidates = [`${dateAndTime}${exifUtcOffset ?? ''}`, toTimestamp(new Date(dateAndTime))];
  return candidates.find((candidate) => timestampSchema.safeParse(candidate).success);
}
