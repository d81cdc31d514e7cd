import { removeUnusedFilms } from '../domain/films';
import { convertDraftToMoment, isDraftStale } from '../domain/moment/momentDraft';
import { findMoment, listMomentPhotos } from '../domain/moment/momentQueries';
import { removeMoment, upsertMoment } from '../domain/moment/momentUpdates';
import { filterKnownIds, findById } from '../domain/records';
import type { Photo } from '../types/entities';
import type { Journal } from '../types/journal';
import type { MomentDraft } from '../types/momentDraft';
import type { Dependencies } from './dependencies';
import { deleteMediaFiles } from './mediaFiles';
import { deleteMomentDraft, readMomentDraft } from './momentDrafts';
import { deletePhotoFiles } from './photos';

/** Commits `draft`, then deletes the stored draft and the files of the photos that it removed. */
export async function saveMoment(dependencies: Dependencies, draft: MomentDraft): Promise<void> {
  const previousPhotos = listSavedPhotos(dependencies, draft.momentId);
  await commitWithoutUnusedFilms(dependencies, (journal) => {
    // A draft can outlive a person or film that it refers to, when a snapshot is restored.
    const personIds = filterKnownIds(journal.people, draft.personIds);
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
  // A draft that outlived this commit would reopen the deleted moment as a new one.
  await deleteMomentDraft(dependencies);
  await commitWithoutUnusedFilms(dependencies, (journal) => removeMoment(journal, momentId));
  await deletePhotoFiles(dependencies, photos);
}

/** Deletes the stored draft, and the photos and films that it added. */
export async function discardMomentDraft(dependencies: Dependencies, draft: MomentDraft): Promise<void> {
  await deleteMomentDraft(dependencies);
  await deleteUnsavedPhotoFiles(dependencies, draft.photos);
  await commitWithoutUnusedFilms(dependencies, (journal) => journal);
}

/** Returns the draft to reopen at launch. Deletes one that remained after its moment was saved. */
export async function readRestorableDraft(dependencies: Dependencies): Promise<MomentDraft | undefined> {
  const draft = await readMomentDraft(dependencies);
  const savedMoment = draft && findMoment(dependencies.journalStore.getState().journal.months, draft.momentId);
  if (savedMoment && isDraftStale(draft, savedMoment)) {
    await deleteMomentDraft(dependencies);
    return undefined;
  }
  return draft;
}

/** Deletes the files of those `photos` that the journal does not refer to, once a running save has finished. */
export async function deleteUnsavedPhotoFiles(dependencies: Dependencies, photos: readonly Photo[]): Promise<void> {
  const journal = await dependencies.journalStore.getLatestJournal();
  if (!journal) {
    return;
  }
  const unsavedPhotos = photos.filter(
    (photo) => !findMoment(journal.months, photo.momentId)?.photoIds.includes(photo.id),
  );
  await deletePhotoFiles(dependencies, unsavedPhotos);
}

/** Commits `update` without the films that no moment then refers to, and deletes their posters. */
async function commitWithoutUnusedFilms(
  dependencies: Dependencies,
  update: (journal: Journal) => Journal,
): Promise<void> {
  const { journalStore } = dependencies;
  const previousFilms = journalStore.getState().journal.films;
  await journalStore.commitChanges((journal) => removeUnusedFilms(update(journal)));
  const { films } = journalStore.getState().journal;
  const removedFilms = previousFilms.filter((film) => !findById(films, film.id));
  const posterPaths = removedFilms.flatMap((film) => film.posterLocalUri ?? []);
  await deleteMediaFiles(dependencies, posterPaths);
}

function listSavedPhotos({ journalStore }: Dependencies, momentId: string): Photo[] {
  const { months } = journalStore.getState().journal;
  const moment = findMoment(months, momentId);
  return moment ? listMomentPhotos(months, moment) : [];
}
