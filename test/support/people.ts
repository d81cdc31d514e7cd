import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import type { Person } from '../../src/types/entities';
import { buildPerson, type JournalContent } from './builders';
import { readStoredJournal } from './device';
import { launchApp, pressButton, pressControl } from './renderApp';

export async function openPeople(content?: JournalContent): Promise<FakeAdapters> {
  const device = await launchApp(content);
  await pressControl('tab', 'People');
  return device;
}

/** Adds a person named Sam, with the id `sam`, to the start of `content.people`, and opens their profile. */
export async function openSamProfile(
  samFields: Partial<Person> = {},
  content: JournalContent = {},
): Promise<FakeAdapters> {
  const sam = buildPerson({ id: 'sam', name: 'Sam', ...samFields });
  const device = await openPeople({ ...content, people: [sam, ...(content.people ?? [])] });
  await pressButton(/^Sam, /);
  return device;
}

export async function readStoredPeople(device: FakeAdapters): Promise<readonly Person[]> {
  return (await readStoredJournal(device)).people;
}
