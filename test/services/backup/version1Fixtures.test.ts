import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import expectedJournal from '../../fixtures/v1/expectedJournal.json';
import storageDump from '../../fixtures/v1/storage.json';
import { importArchive, readDeviceContent } from '../../support/backup';
import { createDevice, createTestDependencies, readStoredJournal } from '../../support/device';

// storage.json and backup.zip stand for data that users already have. Never regenerate them.

it('opens a version 1 storage dump', async () => {
  const device = await createDevice();
  await device.storage.multiSet(Object.entries(storageDump));

  expect(await readStoredJournal(device)).toMatchObject(expectedJournal);
});

it('imports a version 1 backup', async () => {
  const dependencies = await createTestDependencies();

  await importArchive(dependencies, readFileSync(join(__dirname, '../../fixtures/v1/backup.zip')));

  expect(await readDeviceContent(dependencies)).toMatchObject({
    ...expectedJournal,
    textByMediaPath: {
      'photos/sofa.jpg': 'content of photos/sofa.jpg',
      'avatars/sam.jpg': 'content of avatars/sam.jpg',
      'film-posters/alien.jpg': 'content of film-posters/alien.jpg',
      'story-posters/poster.jpg': 'content of story-posters/poster.jpg',
      'reels/reel.mp4': 'content of reels/reel.mp4',
    },
  });
});
