import { convertDraftToMoment } from '../domain/moment/momentDraft';
import { findMoment, listMomentPhotos } from '../domain/moment/momentQueries';
import { removeMoment, upsertMoment } from '../domain/moment/momentUpdates';
import { findById } from '../domain/records';
import type { Photo } from '../types/entities';
import type { MomentDraft } from '../types/momentDraft';
import type { Dependencies } from './dependencies';
import { deleteMomentDraft } from './momentDrafts';
import { deletePhotoFiles } from './photos';

/** Commits `draft`, then deletes the stored draft and the files of the photos that it removed. */
export async function saveMoment(dependencies: Dependencies, draft: MomentDraft): Promise<void> {
  const previousPhotos = listSavedPhotos(dependencies, draft.momentId);
  await dependencies.journalStore.commitChanges((journal) => {
    // A draft can outlive a person or film that it refers to, when a snapshot is restored.
    const personIds = draft.personIds.filter((personId) => findById(journal.people, personId));
    const filmId = findById(journal.films, draft.filmId)?.id;
    const createdAt = findMoment(journal.months, draft.momentId)?.createdAt;
    const moment = convertDraftToMoment({ ...draft, personIds, filmId }, new Date(), createdAt);
    return upsertMoment(journal, moment, draft.photos);
  });
  // The moment is saved, so a failure from here on is not a failed save.
  await Promise.allSettled([deleteMomentDraft(dependencies), deleteUnsavedPhotoFiles(dependencies, previousPhotos)]);
}

export async function deleteMoment(dependencies: Dependencies, momentId: string): Promise<void> {
  const photos = listSavedPhotos(dependencies, momentId);
  await dependencies.journalStore.commitChanges((journal) => removeMoment(journal, momentId));
  await deletePhotoFiles(dependencies, photos);
}

/** Deletes the stored draft and the files of the photos that it added. */
export async function discardMomentDraft(dependencies: Dependencies, draft: MomentDraft): Promise<void> {
  await deleteMomentDraft(dependencies);
  await deleteUnsavedPhotoFiles(dependencies, draft.photos);
}

/** Deletes the files of those `photos` that the journal does not refer to. */
export function deleteUnsavedPhotoFiles(dependencies: Dependencies, photos: readonly Photo[]): Promise<void> {
  const { months } = dependencies.journalStore.getState().journal;
  const unsavedPhotos = photos.filter((photo) => !findMoment(months, photo.momentId)?.photoIds.includes(photo.id));
  return deletePhotoFiles(dependencies, unsavedPhotos);
}

function listSavedPhotos({ journalStore }: Dependencies, momentId: string): Photo[] {
  const { months } = journalStore.getState().journal;
  const moment = findMoment(months, momentId);
  return moment ? listMomentPhotos(months, moment) : [];
}
