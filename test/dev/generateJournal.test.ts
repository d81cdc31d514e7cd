import { generateJournal } from '../../dev/journals/generateJournal';
import { listMoments, listMomentsWithPerson, listPhotos } from '../../src/domain/moment/momentQueries';
import { getCalendarDate, hasStarted } from '../../src/domain/time/timestamps';
import type { Journal } from '../../src/types/journal';
import { setTimeZone } from '../support/timeZone';
import { listDanglingIds, listInvalidRecords } from './journalIntegrity';

const NOW = new Date('2027-01-09T15:00:00Z');

test('the same seed generates the same journal', () => {
  const options = { seed: 7, momentCount: 200, now: NOW };

  expect(generateJournal(options)).toEqual(generateJournal(options));
});

test('another seed generates another journal', () => {
  const options = { momentCount: 200, now: NOW };

  expect(generateJournal({ ...options, seed: 7 })).not.toEqual(generateJournal({ ...options, seed: 8 }));
});

describe.each([
  { seed: 0, momentCount: 1, now: new Date('2027-01-01T00:05:00+13:00'), timeZone: 'Pacific/Auckland' },
  { seed: 2, momentCount: 200, now: new Date('2027-03-14T03:10:00-04:00'), timeZone: 'America/New_York' },
  { seed: 3, momentCount: 2000, now: new Date('2028-02-29T12:00:00+05:45'), timeZone: 'Asia/Kathmandu' },
])('a journal with a momentCount of $momentCount in $timeZone', ({ timeZone, ...options }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('passes the entity schemas', () => {
    expect(listInvalidRecords(generateJournal(options))).toEqual([]);
  });

  test('has no dangling ids', () => {
    expect(listDanglingIds(generateJournal(options))).toEqual([]);
  });

  test('has no future moments', () => {
    const moments = listMoments(generateJournal(options).months);

    expect(moments.filter((moment) => !hasStarted(moment, options.now))).toEqual([]);
  });
});

describe('the large journal', () => {
  let journal: Journal;

  beforeAll(() => {
    setTimeZone('UTC');
    journal = generateJournal({ seed: 1, momentCount: 20_000, now: NOW });
  });

  test('passes the entity schemas', () => {
    expect(listInvalidRecords(journal)).toEqual([]);
  });

  test('has no dangling ids', () => {
    expect(listDanglingIds(journal)).toEqual([]);
  });

  test('has distinct ids for 20,000 moments, 1,000 people and 30,000 photos', () => {
    const collections = [listMoments(journal.months), journal.people, listPhotos(journal.months)];

    const idCounts = collections.map((records) => new Set(records.map((record) => record.id)).size);

    expect(idCounts).toEqual([20_000, 1000, 30_000]);
  });

  test('spans ten years', () => {
    const dates = listMoments(journal.months).map((moment) => getCalendarDate(moment.startAt));

    expect([dates.at(-1), dates.at(0)]).toEqual(['2017-01-10', '2027-01-09']);
  });

  test('has its first person in 5,000 moments', () => {
    expect(listMomentsWithPerson(journal.months, journal.people[0]!.id)).toHaveLength(5000);
  });
});
