import type { Person } from '../../types/entities';
import { memoizeByReference } from '../memoize';

/** Also matches any abbreviation, such as "Prof." or "J.". */
const TITLE_PATTERN = /^(mr|mrs|ms|dr|aunt|auntie|uncle|grandma|grandpa|the|.*\.)$/i;

/** Returns the nickname, or else the first word of the name. A name that starts with a title stays whole. */
export function getShortName({ name, nickname }: Pick<Person, 'name' | 'nickname'>): string {
  if (nickname) {
    return nickname;
  }
  const [firstWord = name] = name.split(/\s+/, 1);
  return TITLE_PATTERN.test(firstWord) ? name : firstWord;
}

const groupPeopleByShortName = memoizeByReference((people: readonly Person[]) => {
  const groups = new Map<string, Person[]>();
  for (const person of people) {
    const shortName = getShortName(person);
    const group = groups.get(shortName) ?? [];
    group.push(person);
    groups.set(shortName, group);
  }
  return groups;
});

/** Returns "Sam K." for Sam Kim. Returns the full name when it has no last name to abbreviate. */
const getNameWithInitial = memoizeByReference((person: Person): string => {
  const shortName = getShortName(person);
  const [initial] = person.name.split(/\s+/).slice(1).at(-1) ?? '';
  return initial && shortName !== person.name && /\p{L}/u.test(initial) ? `${shortName} ${initial}.` : person.name;
});

function buildDistinctName(person: Person, people: readonly Person[]): string {
  const shortName = getShortName(person);
  const namesakes = (groupPeopleByShortName(people).get(shortName) ?? []).filter(({ id }) => id !== person.id);
  if (namesakes.length === 0) {
    return shortName;
  }
  const nameWithInitial = getNameWithInitial(person);
  return namesakes.some((namesake) => getNameWithInitial(namesake) === nameWithInitial) ? person.name : nameWithInitial;
}

/** `buildDistinctName`, memoised by both arguments. */
const getNameBuilder = memoizeByReference((people: readonly Person[]) =>
  memoizeByReference((person: Person) => buildDistinctName(person, people)),
);

/** Returns the shortest of "Sam", "Sam K." and "Sam Kim" that tells `person` apart from the rest of `people`. */
export function getDistinctName(person: Person, people: readonly Person[]): string {
  return getNameBuilder(people)(person);
}

/** Returns "Sam", "Sam and Mia", "Sam, Mia and Ari" or "Sam, Mia and 2 more". Names are distinct in `allPeople`. */
export function formatPeople(people: readonly Person[], allPeople: readonly Person[] = people): string {
  const getName = (person: Person): string => getDistinctName(person, allPeople);
  const names =
    people.length > 3 ? [...people.slice(0, 2).map(getName), `${people.length - 2} more`] : people.map(getName);
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
