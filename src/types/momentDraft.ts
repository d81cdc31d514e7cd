import type { MomentType, Mood, Photo } from './entities';
import type { Timestamp } from './time';

/** The values of the moment form. The files of `photos` are already in the media directory. */
export interface MomentDraft {
  /** Assigned when the form opens, so saving a draft twice stores one moment. */
  momentId: string;
  /** The `updatedAt` of the moment when its form opened. A new moment has none. */
  baseUpdatedAt?: Timestamp;
  type?: MomentType;
  startAt: Timestamp;
  endAt?: Timestamp;
  personIds: string[];
  placeName: string;
  mood?: Mood;
  note: string;
  photos: Photo[];
  filmId?: string;
}
