import { mapInBatches, type Checkpoint } from '../batches';
import { filterKnownIds, findById } from '../records';
import type { BackupDocument, CollectionName } from './backupDocument';
import { BackupError, describeLocation } from './backupError';

type Records = readonly { id: string }[];

const COLLECTION_NAMES: readonly CollectionName[] = [
  'people',
  'moments',
  'photos',
  'films',
  'plans',
  'reminders',
  'reels',
  'storyPosters',
];

/** Throws a `BackupError` for the first duplicate id or dangling reference. */
export async function assertReferentialIntegrity(backup: BackupDocument, checkpoint: Checkpoint): Promise<void> {
  const { people, moments, photos, films, plans, reminders, reels } = backup;
  for (const collectionName of COLLECTION_NAMES) {
    const ids = backup[collectionName].map((record) => record.id);
    assertUnique(ids, [collectionName]);
  }
  await mapInBatches(moments, checkpoint, (moment, index) => {
    const ownsPhotos = moment.photoIds.every((photoId) => findById(photos, photoId)?.momentId === moment.id);
    assertUnique(moment.personIds, ['moments', index, 'personIds']);
    assertUnique(moment.photoIds, ['moments', index, 'photoIds']);
    assertResolved(hasIds(people, moment.personIds), ['moments', index, 'personIds']);
    assertResolved(ownsPhotos, ['moments', index, 'photoIds']);
    assertResolved(hasIds(films, [moment.filmId]), ['moments', index, 'filmId']);
  });
  await mapInBatches(photos, checkpoint, (photo, index) => {
    const isListed = findById(moments, photo.momentId)?.photoIds.includes(photo.id) ?? false;
    assertResolved(isListed, ['photos', index, 'momentId']);
  });
  plans.forEach((plan, index) => {
    assertUnique(plan.personIds, ['plans', index, 'personIds']);
    assertResolved(hasIds(people, plan.personIds), ['plans', index, 'personIds']);
    assertResolved(hasIds(moments, [plan.momentId]), ['plans', index, 'momentId']);
  });
  reminders.forEach((reminder, index) => {
    assertResolved(hasIds(people, [reminder.personId]), ['reminders', index, 'personId']);
  });
  reels.forEach((reel, index) => {
    assertResolved(hasIds(photos, reel.photoIds), ['reels', index, 'photoIds']);
  });
}

/** Screens skip an id that has no record. Export omits it too, so that it can never prevent a backup. */
export async function removeDanglingReferences(
  backup: BackupDocument,
  checkpoint: Checkpoint,
): Promise<BackupDocument> {
  const { people, moments, photos, films, plans, reminders, reels } = backup;
  return {
    ...backup,
    moments: await mapInBatches(moments, checkpoint, (moment) => ({
      ...moment,
      personIds: filterKnownIds(people, moment.personIds),
      photoIds: filterKnownIds(photos, moment.photoIds),
      filmId: findById(films, moment.filmId)?.id,
    })),
    plans: plans.map((plan) => ({
      ...plan,
      personIds: filterKnownIds(people, plan.personIds),
      momentId: findById(moments, plan.momentId)?.id,
    })),
    reminders: reminders.map((reminder) => ({ ...reminder, personId: findById(people, reminder.personId)?.id })),
    reels: reels.map((reel) => ({ ...reel, photoIds: filterKnownIds(photos, reel.photoIds) })),
  };
}

/** An `undefined` id is an absent optional reference. */
function hasIds(records: Records, ids: readonly (string | undefined)[]): boolean {
  return ids.every((id) => id === undefined || findById(records, id));
}

function assertUnique(ids: readonly string[], path: readonly PropertyKey[]): void {
  if (new Set(ids).size < ids.length) {
    throw new BackupError('duplicateId', describeLocation(path));
  }
}

function assertResolved(isResolved: boolean, path: readonly PropertyKey[]): void {
  if (!isResolved) {
    throw new BackupError('brokenReference', describeLocation(path));
  }
}
