import { measureStorage } from '../../../src/services/backup/measureStorage';
import { createDependenciesWithFiles } from '../../support/backup';

it('measures storage by kind', async () => {
  const dependencies = await createDependenciesWithFiles();
  await dependencies.files.writeFile('data/media/thumbnails/photos/a.jpg', new Uint8Array(1000));
  await dependencies.files.writeFile('data/snapshots/media.id-1.json', new Uint8Array(300));
  await dependencies.files.writeFile('temp/export/backup.zip', new Uint8Array(5000));

  expect(await measureStorage(dependencies)).toEqual([
    { kind: 'photos', byteCount: 1072 },
    { kind: 'reels', byteCount: 25 },
    { kind: 'posters', byteCount: 68 },
    { kind: 'snapshot', byteCount: 300 },
    { kind: 'temporary', byteCount: 5000 },
  ]);
});
