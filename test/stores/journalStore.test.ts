import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { generateJournal } from '../../dev/journals/generateJournal';
import { updateSettings } from '../../src/domain/journal';
import { listMoments } from '../../src/domain/moment/momentQueries';
import { removeMoment, upsertMoment } from '../../src/domain/moment/momentUpdates';
import { createJournalStore } from '../../src/stores/journalStore';
import { splitIntoChunks } from '../../src/stores/storageFormat';
import { buildJournal, buildMoment } from '../support/builders';
import {
  createDamagedDevice,
  createDevice,
  createTestDependencies,
  loadDependencies,
  readStoredJournal,
  startLoading,
} from '../support/device';

const addMoment = (id) => (journal) => upsertMoment(journal, buildMoment({ id }), []);
const listMomentIds = (journal) => listMoments(journal.months).map((moment) => moment.id);
const findKey = (storage, prefix) => [...storage.values.keys()].find((key) => key.startsWith(prefix));

async function loadAfterFailedRead() {
  const device = await createDevice({ moments: [buildMoment({ id: 'old' })] });
  jest.spyOn(device.storage, 'multiGet').mockRejectedValueOnce(new Error('Read failed'));
  return loadDependencies(device);
}

describe('loadJournal', () => {
  it('starts a fresh install without writing', async () => {
    const { journalStore, storage } = await createTestDependencies();

    expect(journalStore.getState().status).toBe('ready');
    expect(storage.values.size).toBe(0);
  });

  it('loads 4,000 moments with 700-character notes from one month under the 2 MB value limit', async () => {
    const moments = Array.from({ length: 4000 }, () => buildMoment({ note: '語'.repeat(700) }));

    const journal = await readStoredJournal(await createDevice({ moments }));

    expect(listMoments(journal.months)).toHaveLength(4000);
  });

  it('deletes the shards that an interrupted commit left behind', async () => {
    const dependencies = await createTestDependencies({ moments: [buildMoment({ id: 'old', note: 'Private' })] });
    jest.spyOn(dependencies.storage, 'multiRemove').mockRejectedValueOnce(new Error('Process killed'));
    await dependencies.journalStore.commitChanges((journal) => removeMoment(journal, 'old'));

    await loadDependencies(dependencies);

    expect([...dependencies.storage.values.values()].join()).not.toContain('Private');
  });

  it('reports a failed read as unreadable', async () => {
    const { journalStore } = await loadAfterFailedRead();

    expect(journalStore.getState().status).toBe('unreadable');
  });

  it('reports a missing month shard as unreadable', async () => {
    const device = await createDevice({ moments: [buildMoment()] });
    device.storage.values.delete(findKey(device.storage, 'shard:month-'));

    const { journalStore } = await loadDependencies(device);

    expect(journalStore.getState().status).toBe('unreadable');
  });

  it('reports empty storage as missing when a journal is expected', async () => {
    const journalStore = createJournalStore(createFakeStorage(), () => 'revision');

    await journalStore.loadJournal({ isJournalExpected: true });

    expect(journalStore.getState().status).toBe('missing');
  });

  it('refuses a newer schemaVersion', async () => {
    const device = await createDevice({});
    device.storage.values.set(findKey(device.storage, 'manifest:'), '{"schemaVersion":2}');

    const { journalStore } = await loadDependencies(device);

    expect(journalStore.getState().status).toBe('newerVersion');
  });
});

describe('a journal whose oldest month has damaged records', () => {
  it('is reported as unreadable', async () => {
    const { journalStore } = await loadDependencies(await createDamagedDevice());

    expect(journalStore.getState().status).toBe('unreadable');
  });

  it('is published before the damage is found', async () => {
    const { journalStore } = await startLoading(await createDamagedDevice());

    expect(journalStore.getState().status).toBe('ready');
  });

  it('is not published by a retry', async () => {
    const { journalStore } = await loadDependencies(await createDamagedDevice());
    const statuses: string[] = [];
    journalStore.subscribe(({ status }) => statuses.push(status));

    await journalStore.loadJournal({ isJournalExpected: true });

    expect(statuses).toEqual(['unreadable']);
  });

  it('refuses a commit that is requested before the damage is found', async () => {
    const { journalStore } = await startLoading(await createDamagedDevice());

    await expect(
      journalStore.commitChanges((journal) => updateSettings(journal, { appearance: 'dark' })),
    ).rejects.toThrow('got unreadable');
  });
});

describe('commitChanges', () => {
  it('stores the time of the first unexported change', async () => {
    const dependencies = await createTestDependencies();

    await dependencies.journalStore.commitChanges(addMoment('first'));

    expect((await readStoredJournal(dependencies)).settings.firstUnexportedChangeAt).toBe('2027-01-09T12:00:00Z');
  });

  it('applies concurrent commits in order', async () => {
    const dependencies = await createTestDependencies();

    await Promise.all(['first', 'second'].map((id) => dependencies.journalStore.commitChanges(addMoment(id))));

    expect(listMomentIds(await readStoredJournal(dependencies))).toEqual(['second', 'first']);
  });

  it('writes under 500 KB for one moment in a journal of 20,000', async () => {
    const { journalStore, storage } = await createTestDependencies();
    await journalStore.replaceJournal(generateJournal({ seed: 1, momentCount: 20_000, now: new Date('2027-01-31') }));
    const setItem = jest.spyOn(storage, 'setItem');

    await journalStore.commitChanges(addMoment('new'));

    expect(Buffer.byteLength(setItem.mock.calls.flat().join(''))).toBeLessThan(500_000);
  });

  it('leaves no text of a deleted moment in storage', async () => {
    const { journalStore, storage } = await createTestDependencies({
      moments: [buildMoment({ id: 'old', note: 'secret' })],
    });

    await journalStore.commitChanges((journal) => removeMoment(journal, 'old'));

    expect([...storage.values.values()].join()).not.toContain('secret');
  });

  it('leaves the state unchanged when the write fails', async () => {
    const { journalStore, storage } = await createTestDependencies();
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

    await expect(journalStore.commitChanges(addMoment('new'))).rejects.toThrow('Disk full');

    expect(listMomentIds(journalStore.getState().journal)).toEqual([]);
  });

  it('reverts a revision switch that takes effect and then reports a failure', async () => {
    const dependencies = await createTestDependencies({ moments: [buildMoment({ id: 'old' })] });
    const { journalStore, storage } = dependencies;
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
      storage.values.set(key, value);
      if (key === 'currentRevisionId') {
        throw new Error('Manifest write failed');
      }
    });

    await expect(journalStore.commitChanges(addMoment('new'))).rejects.toThrow('Manifest write failed');

    expect(listMomentIds(await readStoredJournal(dependencies))).toEqual(['old']);
  });

  it('succeeds when only the deletion of old keys fails', async () => {
    const dependencies = await createTestDependencies({});
    jest.spyOn(dependencies.storage, 'multiRemove').mockRejectedValue(new Error('Delete failed'));

    await dependencies.journalStore.commitChanges(addMoment('new'));

    expect(listMomentIds(await readStoredJournal(dependencies))).toEqual(['new']);
  });

  it('rewrites every shard when storage was reset while the app ran', async () => {
    const dependencies = await createTestDependencies({ moments: [buildMoment({ id: 'old' })] });
    dependencies.storage.values.clear();

    await dependencies.journalStore.commitChanges((journal) => updateSettings(journal, { appearance: 'dark' }));

    expect(listMomentIds(await readStoredJournal(dependencies))).toEqual(['old']);
  });

  it('is refused after a failed load', async () => {
    const dependencies = await loadAfterFailedRead();

    await expect(dependencies.journalStore.commitChanges(addMoment('new'))).rejects.toThrow('got unreadable');

    expect(listMomentIds(await readStoredJournal(dependencies))).toEqual(['old']);
  });
});

it('replaces the journal after a failed load', async () => {
  const dependencies = await loadAfterFailedRead();

  await dependencies.journalStore.replaceJournal(buildJournal({ moments: [buildMoment({ id: 'restored' })] }));

  expect(listMomentIds(await readStoredJournal(dependencies))).toEqual(['restored']);
});

it('keeps a surrogate pair in one chunk', () => {
  const chunks = splitIntoChunks(`${'a'.repeat(499_999)}😀b`);

  expect(chunks[1]).toBe('😀b');
});
