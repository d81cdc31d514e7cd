import type { View } from 'react-native';

import { deleteStoryPoster, saveStoryPoster, shareStoryPoster } from '../../src/services/storyPosters';
import { createTestDependencies, readStoredJournal, type TestDependencies } from '../support/device';

const posterView = {} as View;

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

it('saves a 1080×1920 JPEG with its record', async () => {
  const { fileUri } = await saveStoryPoster(dependencies, posterView, 'Dinner with Sam');

  expect((await readStoredJournal(dependencies)).storyPosters).toMatchObject([{ title: 'Dinner with Sam', fileUri }]);
  expect(await dependencies.files.readText(`data/media/${fileUri}`)).toBe('jpg 1080x1920');
});

it('accepts a generated title that exceeds the length limit', async () => {
  const { title } = await saveStoryPoster(dependencies, posterView, 'a'.repeat(204));

  expect(title).toHaveLength(200);
});

it('leaves no file when the commit fails', async () => {
  jest.spyOn(dependencies.storage, 'multiSet').mockRejectedValue(new Error('Write failed'));

  await expect(saveStoryPoster(dependencies, posterView, 'Dinner')).rejects.toThrow('Write failed');
  expect(await dependencies.files.listFiles('data')).toEqual([]);
});

it('rejects a save when storage is low', async () => {
  dependencies.files.availableByteCount = 1_000_000;

  await expect(saveStoryPoster(dependencies, posterView, 'Dinner')).rejects.toMatchObject({
    title: 'Not enough space',
  });
});

it('shares a poster without saving it', async () => {
  await shareStoryPoster(dependencies, posterView);

  expect(dependencies.sharing.sharedFiles).toEqual([{ path: 'temp/posters/id-1.jpg', mimeType: 'image/jpeg' }]);
  expect((await readStoredJournal(dependencies)).storyPosters).toEqual([]);
});

it('deletes the record and the file', async () => {
  await deleteStoryPoster(dependencies, await saveStoryPoster(dependencies, posterView, 'Dinner'));

  expect((await readStoredJournal(dependencies)).storyPosters).toEqual([]);
  expect(await dependencies.files.listFiles('data')).toEqual([]);
});
