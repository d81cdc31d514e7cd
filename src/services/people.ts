import { buildMediaPath } from '../domain/mediaPaths';
import { convertDraftToPerson, type PersonDraft } from '../domain/person/personDraft';
import { applyMerge } from '../domain/person/personMerge';
import { removePerson } from '../domain/person/personUpdates';
import { findById, upsertRecord } from '../domain/records';
import { personSchema } from '../types/entities';
import { DisplayableError } from '../types/errors';
import type { Dependencies } from './dependencies';
import { describeFailure, UNREADABLE_PHOTO_MESSAGE } from './failureMessage';
import { deleteMediaFiles, getMediaFilePath } from './mediaFiles';

const AVATAR_ENCODING = { maxSideLength: 640, quality: 0.82 };

/** Commits `draft`, then deletes the avatar that it replaced. */
export async function savePerson(dependencies: Dependencies, draft: PersonDraft): Promise<void> {
  const previousPhotoUri = getSavedPhotoUri(dependencies, draft.id);
  await dependencies.journalStore.commitChanges((journal) => {
    const person = convertDraftToPerson(draft, new Date(), findById(journal.people, draft.id));
    return { ...journal, people: upsertRecord(journal.people, personSchema.parse(person)) };
  });
  await deleteUnusedAvatar(dependencies, previousPhotoUri);
}

export async function deletePerson(dependencies: Dependencies, personId: string): Promise<void> {
  const photoUri = getSavedPhotoUri(dependencies, personId);
  await dependencies.journalStore.commitChanges((journal) => removePerson(journal, personId));
  await deleteUnusedAvatar(dependencies, photoUri);
}

/** Moves everything of the person `sourceId` to the person `targetId`, in one commit. */
export async function mergePeople(dependencies: Dependencies, targetId: string, sourceId: string): Promise<void> {
  const sourcePhotoUri = getSavedPhotoUri(dependencies, sourceId);
  await dependencies.journalStore.commitChanges((journal) => applyMerge(journal, targetId, sourceId));
  await deleteUnusedAvatar(dependencies, sourcePhotoUri);
}

/** Re-encodes the photo that the user picks. Returns its media path, or `undefined` when they cancel. */
export async function pickAvatar(dependencies: Dependencies): Promise<string | undefined> {
  const { files, imageResizer, photoPicker, system } = dependencies;
  const [image] = await photoPicker.pickImages(1);
  if (!image) {
    return undefined;
  }
  const photoUri = buildMediaPath('avatars', system.createId());
  try {
    const targetPath = getMediaFilePath(dependencies, photoUri);
    await imageResizer.resizeToJpeg({ sourcePath: image.path, targetPath, ...AVATAR_ENCODING });
    return photoUri;
  } catch (error) {
    const message = describeFailure(dependencies, error, UNREADABLE_PHOTO_MESSAGE);
    throw new DisplayableError(message, { cause: error });
  } finally {
    await files.deleteFile(image.path);
  }
}

/** Deletes the file of `photoUri`, unless a person refers to it once a running save has finished. */
export async function deleteUnusedAvatar(dependencies: Dependencies, photoUri: string | undefined): Promise<void> {
  const journal = await dependencies.journalStore.getLatestJournal();
  if (journal && photoUri !== undefined && !journal.people.some((person) => person.photoUri === photoUri)) {
    await deleteMediaFiles(dependencies, [photoUri]);
  }
}

function getSavedPhotoUri({ journalStore }: Dependencies, personId: string): string | undefined {
  return findById(journalStore.getState().journal.people, personId)?.photoUri;
}
