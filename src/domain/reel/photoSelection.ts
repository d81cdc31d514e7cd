import type { Moment, Person, Photo } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import { isArchived } from '../person/people';
import { getYearMonth } from '../time/timestamps';

// Rules that reels and story posters share.

/** A grid holds references, so it looks up only the photo records of its visible cells. */
export interface PhotoReference {
  moment: Moment;
  photoId: string;
}

export interface MomentPhoto {
  moment: Moment;
  photo: Photo;
}

/** Keeps the order of `moments`, and of the photos within each one. */
export function listPhotoReferences(moments: readonly Moment[]): PhotoReference[] {
  // `flatMap` would allocate an array for each of thousands of moments.
  const references: PhotoReference[] = [];
  for (const moment of moments) {
    moment.photoIds.forEach((photoId) => references.push({ moment, photoId }));
  }
  return references;
}

export function resolvePhotoReference(
  months: MonthShards,
  { moment, photoId }: PhotoReference,
): MomentPhoto | undefined {
  const photo = months[getYearMonth(moment.startAt)]?.photos.find(({ id }) => id === photoId);
  return photo && { moment, photo };
}

/** Resolves the `references` whose photo is in `selectedIds`, in the order of `references`. */
export function listSelectedPhotos(
  months: MonthShards,
  references: readonly PhotoReference[],
  selectedIds: readonly string[],
): MomentPhoto[] {
  const selectedIdSet = new Set(selectedIds);
  return references
    .filter(({ photoId }) => selectedIdSet.has(photoId))
    .flatMap((reference) => resolvePhotoReference(months, reference) ?? []);
}

/** Drops the moments that include an archived person other than `subjectPersonId`. */
export function excludeArchivedMoments(
  moments: readonly Moment[],
  people: readonly Person[],
  subjectPersonId: string | undefined,
): Moment[] {
  const excludedIds = new Set(people.filter(isArchived).map((person) => person.id));
  return moments.filter((moment) => moment.personIds.every((id) => id === subjectPersonId || !excludedIds.has(id)));
}

/** Returns up to `maxCount` photo ids. No moment gives a second photo before every moment has given its first. */
export function samplePhotoIds(moments: readonly Moment[], maxCount: number): string[] {
  const sampledIds: string[] = [];
  for (let photoIndex = 0; sampledIds.length < maxCount; photoIndex += 1) {
    const candidateIds = moments.map((moment) => moment.photoIds[photoIndex]).filter((id) => id !== undefined);
    if (candidateIds.length === 0) {
      break;
    }
    sampledIds.push(...sampleEvenly(candidateIds, maxCount - sampledIds.length));
  }
  return sampledIds;
}

/** Returns up to `maxCount` evenly spaced items. Two or more include the first and the last. */
function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = (items.length - 1) / Math.max(1, maxCount - 1);
  const indices = new Set(Array.from({ length: maxCount }, (_, sampleIndex) => Math.round(sampleIndex * stride)));
  return items.filter((_, index) => indices.has(index));
}
