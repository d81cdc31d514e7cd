import { listMoments } from '../../src/domain/moment/momentQueries';
import { createPersonDraft } from '../../src/domain/person/personDraft';
import { updatePerson } from '../../src/domain/person/personUpdates';
import { deletePerson, deleteUnusedAvatar, mergePeople, pickAvatar, savePerson } from '../../src/services/people';
import { buildMoment, buildPerson, buildPlan, buildReel, buildReminder } from '../support/builders';
import { createTestDependencies, listFilePaths, readStoredJournal } from '../support/device';

const AVATAR_PATH = 'data/media/avatars/sam.jpg';

const sam = buildPerson({ id: 'sam', name: 'Sam', notes: 'No mushrooms', photoUri: 'avatars/sam.jpg' });

async function createDependenciesWithSam(samuelFields = {}) {
  const dependencies = await createTestDependencies({
    people: [sam, buildPerson({ id: 'samuel', name: 'Samuel', notes: 'Moves in April', ...samuelFields })],
    moments: [
      buildMoment({ startAt: '2027-01-08T19:00:00Z', personIds: ['sam'] }),
      buildMoment({ startAt: '2026-12-08T19:00:00Z', personIds: ['sam', 'samuel'] }),
      buildMoment({ startAt: '2026-11-08T19:00:00Z', personIds: ['samuel'] }),
    ],
    plans: [buildPlan({ personIds: ['sam'] })],
    reminders: [buildReminder({ id: 'graduation', personId: 'sam' }), buildReminder({ id: 'exam' })],
    reels: [buildReel({ scope: 'person', scopeRef: 'sam' })],
  });
  await dependencies.files.writeFile(AVATAR_PATH, 'image');
  return dependencies;
}

async function readReferences(dependencies) {
  const { people, months, plans, reminders, reels } = await readStoredJournal(dependencies);
  return {
    people: people.map((person) => person.id),
    moments: listMoments(months).map((moment) => moment.personIds),
    plans: plans.map((plan) => plan.personIds),
    reminders: reminders.map((reminder) => [reminder.id, reminder.personId]),
    reels: reels.map((reel) => reel.scopeRef),
  };
}

describe('savePerson', () => {
  it('keeps notes that changed while the form was open', async () => {
    const dependencies = await createDependenciesWithSam();
    const draft = { ...createPersonDraft(sam), nickname: 'Sammy' };
    await dependencies.journalStore.commitChanges((journal) => updatePerson(journal, 'sam', { notes: 'Vegan now' }));

    await savePerson(dependencies, draft);

    expect((await readStoredJournal(dependencies)).people[0]).toEqual({
      ...sam,
      nickname: 'Sammy',
      notes: 'Vegan now',
    });
  });

  it('keeps the date of an earlier archiving', async () => {
    const archivedPerson = buildPerson({ archivedAt: '2025-05-01T10:00:00Z' });
    const dependencies = await createTestDependencies({ people: [archivedPerson] });

    await savePerson(dependencies, createPersonDraft(archivedPerson));

    expect((await readStoredJournal(dependencies)).people[0].archivedAt).toBe('2025-05-01T10:00:00Z');
  });

  it('stores one person when a new draft is saved twice', async () => {
    const dependencies = await createTestDependencies();
    const draft = createPersonDraft({ id: 'mia', name: ' Mia ' });

    await Promise.all([savePerson(dependencies, draft), savePerson(dependencies, draft)]);

    expect((await readStoredJournal(dependencies)).people.map(({ name }) => name)).toEqual(['Mia']);
  });

  it.each([
    ['keeps an unchanged avatar', 'avatars/sam.jpg', true],
    ['deletes a removed avatar', undefined, false],
  ])('%s', async (_description, photoUri, isFileExpected) => {
    const dependencies = await createDependenciesWithSam();

    await savePerson(dependencies, { ...createPersonDraft(sam), photoUri });

    expect(dependencies.files.entries.has(AVATAR_PATH)).toBe(isFileExpected);
  });
});

describe('deletePerson', () => {
  it('removes every reference, and the reminders about the person', async () => {
    const dependencies = await createDependenciesWithSam();

    await deletePerson(dependencies, 'sam');

    expect(await readReferences(dependencies)).toEqual({
      people: ['samuel'],
      moments: [[], ['samuel'], ['samuel']],
      plans: [[]],
      reminders: [['exam', undefined]],
      reels: [undefined],
    });
  });

  it('does not write a month without the person', async () => {
    const dependencies = await createDependenciesWithSam();
    const setItem = jest.spyOn(dependencies.storage, 'setItem');

    await deletePerson(dependencies, 'sam');

    const writtenText = setItem.mock.calls.join();
    expect(writtenText).toContain('2026-12-08');
    expect(writtenText).not.toContain('2026-11-08');
  });

  it('deletes the avatar', async () => {
    const dependencies = await createDependenciesWithSam();

    await deletePerson(dependencies, 'sam');

    expect(dependencies.files.entries.has(AVATAR_PATH)).toBe(false);
  });

  it('keeps the avatar when the commit fails', async () => {
    const dependencies = await createDependenciesWithSam();
    jest.spyOn(dependencies.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(deletePerson(dependencies, 'sam')).rejects.toThrow('Disk full');

    expect(dependencies.files.entries.has(AVATAR_PATH)).toBe(true);
  });
});

describe('mergePeople', () => {
  it('moves every reference to the target, without duplicates', async () => {
    const dependencies = await createDependenciesWithSam();

    await mergePeople(dependencies, 'samuel', 'sam');

    expect(await readReferences(dependencies)).toEqual({
      people: ['samuel'],
      moments: [['samuel'], ['samuel'], ['samuel']],
      plans: [['samuel']],
      reminders: [
        ['graduation', 'samuel'],
        ['exam', undefined],
      ],
      reels: ['samuel'],
    });
  });

  it('commits once', async () => {
    const dependencies = await createDependenciesWithSam();
    const onCommit = jest.fn();
    dependencies.journalStore.subscribe(onCommit);

    await mergePeople(dependencies, 'samuel', 'sam');

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['keeps the source avatar when the target has none', undefined, true],
    ['deletes the source avatar when the target has one', 'avatars/samuel.jpg', false],
  ])('%s', async (_description, photoUri, isFileExpected) => {
    const dependencies = await createDependenciesWithSam({ photoUri });

    await mergePeople(dependencies, 'samuel', 'sam');

    expect(dependencies.files.entries.has(AVATAR_PATH)).toBe(isFileExpected);
  });

  it('changes nothing when the joined notes exceed the limit', async () => {
    const dependencies = await createDependenciesWithSam({ notes: 'x'.repeat(4990) });

    await expect(mergePeople(dependencies, 'samuel', 'sam')).rejects.toThrow('5,000 characters');

    expect((await readReferences(dependencies)).people).toEqual(['sam', 'samuel']);
  });

  it.each(['sam', 'unknown'])('rejects merging sam into %s', async (targetId) => {
    await expect(mergePeople(await createDependenciesWithSam(), targetId, 'sam')).rejects.toThrow(
      'must identify two people',
    );
  });
});

describe('pickAvatar', () => {
  it('leaves only the re-encoded file', async () => {
    const dependencies = await createTestDependencies();
    dependencies.photoPicker.selectedImages = [{}];

    expect(await pickAvatar(dependencies)).toBe('avatars/id-1.jpg');
    expect(listFilePaths(dependencies)).toEqual(['data/media/avatars/id-1.jpg']);
  });

  it('explains a file that cannot be decoded', async () => {
    const dependencies = await createTestDependencies();
    dependencies.photoPicker.selectedImages = [{}];
    jest.spyOn(dependencies.imageResizer, 'resizeToJpeg').mockRejectedValue(new Error('Decoding failed'));

    await expect(pickAvatar(dependencies)).rejects.toThrow('The file may be damaged, or not a photo.');
  });
});

it('keeps the avatar when the form is discarded while its save is running', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.files.writeFile(AVATAR_PATH, 'image');

  await Promise.all([savePerson(dependencies, createPersonDraft(sam)), deleteUnusedAvatar(dependencies, sam.photoUri)]);

  expect(dependencies.files.entries.has(AVATAR_PATH)).toBe(true);
});
