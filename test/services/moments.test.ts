import { convertMomentToDraft } from '../../src/domain/moment/momentDraft';
import { findMoment } from '../../src/domain/moment/momentQueries';
import { deleteMoment, discardMomentDraft, saveMoment } from '../../src/services/moments';
import { buildMoment, buildPhoto, buildPlan, buildReel } from '../support/builders';
import { createTestDependencies, readStoredJournal } from '../support/device';

const moment = buildMoment({ id: 'dinner', photoIds: ['soup'], createdAt: '2020-01-01T10:00:00Z' });
const photo = buildPhoto({ id: 'soup', momentId: 'dinner' });
const draft = convertMomentToDraft(moment, [photo]);

const listFilePaths = ({ files }) => [...files.entries.keys()];

describe('saveMoment', () => {
  it('moves a back-dated moment and its photo records to the other month', async () => {
    const dependencies = await createTestDependencies({ moments: [moment] });

    await saveMoment(dependencies, { ...draft, startAt: '2026-11-05T19:00:00Z' });

    const { months } = await readStoredJournal(dependencies);
    expect(months).toEqual({ '2026-11': { moments: [expect.objectContaining({ id: 'dinner' })], photos: [photo] } });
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

  it('removes the references from reels and plans', async () => {
    const dependencies = await createTestDependencies({
      moments: [moment],
      reels: [buildReel({ photoIds: ['soup'] })],
      plans: [buildPlan({ state: 'done', momentId: 'dinner' })],
    });

    await deleteMoment(dependencies, 'dinner');

    const { reels, plans } = await readStoredJournal(dependencies);
    expect(reels[0].photoIds).toEqual([]);
    expect(plans[0].momentId).toBeUndefined();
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
