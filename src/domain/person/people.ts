import { personSchema, type Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { memoizeByReference, memoizeByReferenceAndKey } from '../memoize';
import { listMoments } from '../moment/momentQueries';
import { findById } from '../records';
import { foldText } from '../textMatching';
import { toTimestamp } from '../time/timestamps';

export const getSearchText = memoizeByReference((person: Person) =>
  foldText(`${person.name} ${person.nickname ?? ''}`),
);

/** Returns a person with default settings. Throws when `name` is invalid. */
export function createPerson(id: string, name: string, now: Date): Person {
  return personSchema.parse({ id, name, createdAt: toTimestamp(now) });
}

export function isArchived(person: Person): boolean {
  return person.archivedAt !== undefined;
}

/** Whether the app may bring `person` up unasked, in an alert or a suggestion. */
export function allowsPrompts(person: Person): boolean {
  return person.alertsEnabled && !isArchived(person);
}

/** Memoised because Hermes makes a call into the platform for each comparison. */
export const sortPeopleByName = memoizeByReferenceAndKey(
  (people: readonly Person[], languageTag: string): readonly Person[] => {
    const { compare } = new Intl.Collator(languageTag);
    return [...people].sort((first, second) => compare(first.name, second.name));
  },
);

/** Keeps the people whose name or nickname contains every word of `query`, ignoring case and accents. */
export function filterPeople(people: readonly Person[], query: string): Person[] {
  const queryWords = foldText(query).split(/\s+/);
  return people.filter((person) => queryWords.every((word) => getSearchText(person).includes(word)));
}

/** Returns the people whose name equals `name`, ignoring case and accents. */
export function listNamesakes(people: readonly Person[], name: string): Person[] {
  const foldedName = foldText(name.trim());
  return people.filter((person) => foldText(person.name) === foldedName);
}

/** Returns up to `maxCount` unarchived people: those in the latest moments first, then the latest added. */
export function listRecentPeople({ months, people }: Pick<Journal, 'months' | 'people'>, maxCount: number): Person[] {
  const recentPeople = new Set<Person>();
  for (const moment of listMoments(months)) {
    if (recentPeople.size >= maxCount) {
      break;
    }
    for (const personId of moment.personIds) {
      const person = findById(people, personId);
      if (person && !isArchived(person)) {
        recentPeople.add(person);
      }
    }
  }
  const latestAddedPeople = people.filter((person) => !isArchived(person)).reverse();
  return [...new Set([...recentPeople, ...latestAddedPeople])].slice(0, maxCount);
}
