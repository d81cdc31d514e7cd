import { convertMomentToDraft, createMomentDraft } from '../../src/domain/moment/momentDraft';
import { findMoment } from '../../src/domain/moment/momentQueries';
import { writeMomentDraft } from '../../src/services/momentDrafts';
import { deleteMoment, discardMomentDraft, readRestorableDraft, saveMoment } from '../../src/services/moments';
import { createDependenciesWithFiles } from '../support/backup';
import { buildFilm, buildMoment, buildPhoto, buildPlan, buildReel } from '../support/builders';
import {
  createDamagedDevice,
  createTestDependencies,
  listFilePaths,
  readStoredJournal,
  startLoading,
} from '../support/device';

const moment = buildMoment({ id: 'dinner', photoIds: ['soup'], createdAt: '2020-01-01T10:00:00Z' });
const photo = buildPhoto({ id: 'soup', momentId: 'dinner' });
const draft = convertMomentToDraft(moment, [photo]);

describe('saveMoment', () => {
  it('moves a back-dated moment and its photo records to the other month', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });

    await saveMoment(dependencies, { ...draft, startAt: '2026-11-05T19:00:00Z' });

    const { months } = await readStoredJournal(dependencies);
    expect(months).toEqual({
      '2026-11': {
        summary: expect.objectContaining({ dates: ['2026-11-05'] }),
        moments: [expect.objectContaining({ id: 'dinner' })],
        photos: [photo],
      },
    });
  });

  it('keeps createdAt when it edits a moment', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });

    await saveMoment(dependencies, draft);

    expect(findMoment((await readStoredJournal(dependencies)).months, 'dinner').createdAt).toBe('2020-01-01T10:00:00Z');
  });

  it('drops the id of a person who no longer exists', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });

    await saveMoment(dependencies, { ...draft, personIds: ['deleted'] });

    expect(findMoment((await readStoredJournal(dependencies)).months, 'dinner').personIds).toEqual([]);
  });

  it('deletes the file of a removed photo', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });

    await saveMoment(dependencies, { ...draft, photos: [] });

    expect(listFilePaths(dependencies)).toEqual([]);
  });

  it('keeps the file of a removed photo when the commit fails', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });
    jest.spyOn(dependencies.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await expect(saveMoment(dependencies, { ...draft, photos: [] })).rejects.toThrow('Disk full');

    expect(listFilePaths(dependencies)).toEqual(['data/media/photos/soup.jpg']);
  });
});

describe('deleteMoment', () => {
  it('deletes the photo files', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });

    await deleteMoment(dependencies, 'dinner');

    expect(listFilePaths(dependencies)).toEqual([]);
  });

  it('removes its photos from reels', async () => {
    const dependencies = await createTestDependencies({
      moments: [moment],
      reels: [buildReel({ photoIds: ['soup'] })],
    });

    await deleteMoment(dependencies, 'dinner');

    expect((await readStoredJournal(dependencies)).reels[0].photoIds).toEqual([]);
  });

  it('removes its id from a yearly plan', async () => {
    const plans = [buildPlan({ repeatYearly: true, momentId: 'dinner' })];
    const dependencies = await createTestDependencies({ moments: [moment], plans });

    await deleteMoment(dependencies, 'dinner');

    expect((await readStoredJournal(dependencies)).plans[0].momentId).toBeUndefined();
  });

  it('deletes the done plan that the moment came from', async () => {
    const plans = [buildPlan({ state: 'done', momentId: 'dinner' })];
    const dependencies = await createTestDependencies({ moments: [moment], plans });

    await deleteMoment(dependencies, 'dinner');

    expect((await readStoredJournal(dependencies)).plans).toEqual([]);
  });
});

it('deletes only the added photos when an edit is discarded', async () => {
  const dependencies = await createTestDependencies({ moments: [moment] });
  await dependencies.files.writeFile('data/media/photos/added.jpg', 'image');

  await discardMomentDraft(dependencies, {
    ...draft,
    photos: [photo, buildPhoto({ id: 'added', momentId: 'dinner' })],
  });

  expect(listFilePaths(dependencies)).toEqual(['data/media/photos/soup.jpg']);
});

it('keeps the photo files when a draft is discarded while its save is running', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.files.writeFile('data/media/photos/soup.jpg', 'image');

  await Promise.all([saveMoment(dependencies, draft), discardMomentDraft(dependencies, draft)]);

  expect(listFilePaths(dependencies)).toEqual(['data/media/photos/soup.jpg']);
});

it('keeps the saved photos when an edit is discarded before a damaged month is found', async () => {
  const dependencies = await startLoading(await createDamagedDevice({ moments: [moment] }));

  await expect(discardMomentDraft(dependencies, draft)).rejects.toThrow('got unreadable');

  expect(listFilePaths(dependencies)).toEqual(['data/media/photos/soup.jpg']);
});

describe('a film', () => {
  const films = [buildFilm({ posterLocalUri: 'film-posters/alien.jpg' })];
  const movieNight = buildMoment({ id: 'movie', type: 'movie_night', filmId: '348' });
  const movieDraft = convertMomentToDraft(movieNight, []);

  it.each([
    ['its last moment is deleted', [movieNight], (dependencies) => deleteMoment(dependencies, 'movie')],
    [
      'it is removed from its last moment',
      [movieNight],
      (dependencies) => saveMoment(dependencies, { ...movieDraft, filmId: undefined }),
    ],
    ['the draft that added it is discarded', [], (dependencies) => discardMomentDraft(dependencies, movieDraft)],
  ])('is deleted with its poster when %s', async (_description, moments, runOperation) => {
    const dependencies = await createDependenciesWithFiles({ films, moments });

    await runOperation(dependencies);

    expect((await readStoredJournal(dependencies)).films).toEqual([]);
    expect(listFilePaths(dependencies)).toEqual([]);
  });

  it('is kept while another moment uses it', async () => {
    const moments = [movieNight, { ...movieNight, id: 'rerun' }];
    const dependencies = await createDependenciesWithFiles({ films, moments });

    await deleteMoment(dependencies, 'movie');

    expect((await readStoredJournal(dependencies)).films).toEqual(films);
    expect(listFilePaths(dependencies)).toEqual(['data/media/film-posters/alien.jpg']);
  });
});

describe('readRestorableDraft', () => {
  const newDraft = { ...createMomentDraft('coffee', new Date()), type: 'coffee' as const };

  it.each([
    ['a new moment', newDraft],
    ['an edit', draft],
  ])('ignores the draft of %s that a save failed to delete', async (_description, savedDraft) => {
    const dependencies = await createTestDependencies({ moments: [moment] });
    await writeMomentDraft(dependencies, savedDraft);
    const multiRemove = jest.spyOn(dependencies.storage, 'multiRemove').mockRejectedValue(new Error('SQLITE_BUSY'));
    await saveMoment(dependencies, savedDraft);
    multiRemove.mockRestore();

    expect(await readRestorableDraft(dependencies)).toBeUndefined();
  });

  it.each([
    ['is unchanged', [moment]],
    ['was restored to an older version', [{ ...moment, updatedAt: '2026-01-01T10:00:00Z' }]],
  ])('returns the draft of an edit whose moment %s', async (_description, moments) => {
    const dependencies = await createTestDependencies({ moments });
    await writeMomentDraft(dependencies, draft);

    expect(await readRestorableDraft(dependencies)).toEqual(draft);
  });

  it('returns no draft of a deleted moment', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });
    await writeMomentDraft(dependencies, draft);

    await deleteMoment(dependencies, 'dinner');

    expect(await readRestorableDraft(dependencies)).toBeUndefined();
  });
});
