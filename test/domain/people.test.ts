import { filterPeople, listRecentPeople, sortPeopleByName } from '../../src/domain/person/people';
import { formatPeople } from '../../src/domain/person/personNames';
import { buildJournal, buildMoment, buildPerson } from '../support/builders';

const buildPeople = (...names) => names.map((name) => buildPerson({ id: name, name }));
const listNames = (people) => people.map((person) => person.name);

it.each([
  ['zoe', 'Zoë'],
  ['ines', 'Inês'],
  ['lucja', 'Łucja'],
])('finds %s as %s', (query, expectedName) => {
  expect(listNames(filterPeople(buildPeople('Zoë', 'Inês', 'Łucja'), query))).toEqual([expectedName]);
});

it('finds a person by nickname', () => {
  const people = [buildPerson({ name: 'Robert', nickname: 'Bob' }), buildPerson({ name: 'Sam' })];

  expect(listNames(filterPeople(people, 'bob'))).toEqual(['Robert']);
});

it.each([
  ['en-US', ['Åsa', 'ben', 'Zoë']],
  ['sv-SE', ['ben', 'Zoë', 'Åsa']],
])('sorts names by the collation of %s', (languageTag, expectedNames) => {
  expect(listNames(sortPeopleByName(buildPeople('Zoë', 'Åsa', 'ben'), languageTag))).toEqual(expectedNames);
});

it('lists people from recent moments before newly added ones', () => {
  const journal = buildJournal({
    people: buildPeople('Sam', 'Mia', 'Ari'),
    moments: [buildMoment({ personIds: ['Sam'] })],
  });

  expect(listNames(listRecentPeople(journal, 2))).toEqual(['Sam', 'Ari']);
});

it('leaves an archived person out of the recent people', () => {
  const journal = buildJournal({
    people: [buildPerson({ id: 'sam', archivedAt: '2027-01-09T10:00:00Z' })],
    moments: [buildMoment({ personIds: ['sam'] })],
  });

  expect(listRecentPeople(journal, 5)).toEqual([]);
});

it.each([
  [['Sam Okafor'], 'Sam'],
  [['Aunt May', 'Mia Chen'], 'Aunt May and Mia'],
  [['Sam', 'Mia', 'Ari'], 'Sam, Mia and Ari'],
  [['Sam', 'Mia', 'Ari', 'Dev'], 'Sam, Mia and 2 more'],
  [['Sam Kim', 'Sam Ortiz'], 'Sam K. and Sam O.'],
  [['Sam Kim', 'Sam King'], 'Sam Kim and Sam King'],
  [['Sam', 'Sam Ortiz'], 'Sam and Sam O.'],
  [['Sam', 'Sam (work)'], 'Sam and Sam (work)'],
])('formats %j as %s', (names, expectedText) => {
  expect(formatPeople(buildPeople(...names))).toBe(expectedText);
});
