import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { listMoments } from '../../src/domain/moment/momentQueries';
import { selectDocument } from './backup';
import { readStoredJournal } from './device';
import { pressButton } from './renderApp';

/** Holds 2 moments. Only its person `sam` has alerts. */
const ARCHIVE = readFileSync(join(__dirname, '../fixtures/v1/backup.zip'));

export async function chooseArchive(device: FakeAdapters): Promise<void> {
  await selectDocument(device, ARCHIVE);
  await pressButton(/^Import backup/);
  await pressButton('Choose backup file');
}

export async function countStoredMoments(device: FakeAdapters): Promise<number> {
  return listMoments((await readStoredJournal(device)).months).length;
}
