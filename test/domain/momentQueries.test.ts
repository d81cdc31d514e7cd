import { findMoment, indexFirstStartAts, listMomentsWithPerson } from '../../src/domain/moment/momentQueries';
import { removeMoment, upsertMoment } from '../../src/domain/moment/momentUpdates';
import { buildJournal, buildMoment } from '../support/builders';

const dinner = buildMoment({ id: 'dinner', startAt: '2027-01-08T19:00:00Z', personIds: ['sam', 'zoe'] });
const coffee = buildMoment({ id: 'coffee', startAt: '2026-03-14T08:30:00Z', personIds: ['sam'] });
const backdatedDinner = { ...dinner, startAt: '2025-06-01T19:00:00Z' };
const journal = buildJournal({ moments: [dinner, coffee] });

describe('after a change to a journal whose indexes are cached', () => {
  beforeEach(() => {
    findMoment(journal.months, 'coffee');
    listMomentsWithPerson(journal.months, 'sam');
    indexFirstStartAts(journal.months);
  });

  it('finds a moment in its new month', () => {
    expect(findMoment(upsertMoment(journal, backdatedDinner, []).months, 'dinner')).toBe(backdatedDinner);
  });

  it('lists the moments with a person in their new order', () => {
    const { months } = upsertMoment(journal, backdatedDinner, []);

    expect(listMomentsWithPerson(months, 'sam')).toEqual([coffee, backdatedDinner]);
  });

  it('replaces a deleted first moment with the next one', () => {
    expect(indexFirstStartAts(removeMoment(journal, 'coffee').months).get('sam')).toBe('2027-01-08T19:00:00Z');
  });
});
