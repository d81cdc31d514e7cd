import type { PeopleSelection } from '../components/person/PeopleField';
import { useDependencies } from '../contexts/DependenciesContext';
import { createPerson, listRecentPeople } from '../domain/person/people';
import { toggleValue } from '../domain/records';
import { useAsyncAction } from './useAsyncAction';
import { useJournal } from './useJournal';

const RECENT_PERSON_COUNT = 5;

/** Supplies a `PeopleField`. In the ids passed to `onChange`, the latest selection is last. */
export function usePeopleSelection(
  selectedIds: readonly string[],
  onChange: (personIds: string[]) => void,
): PeopleSelection {
  const { journalStore, system } = useDependencies();
  const { months, people } = useJournal();

  const [addPerson] = useAsyncAction('Couldn’t add this person', async (name: string) => {
    const person = createPerson(system.createId(), name, new Date());
    await journalStore.commitChanges((journal) => ({ ...journal, people: [...journal.people, person] }));
    onChange([...selectedIds, person.id]);
  });

  return {
    people,
    recentPeople: listRecentPeople({ months, people }, RECENT_PERSON_COUNT),
    selectedIds,
    togglePerson: (personId) => onChange(toggleValue(selectedIds, personId)),
    addPerson,
  };
}
