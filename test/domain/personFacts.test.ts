import { listPersonFacts } from '../../src/domain/person/personFacts';
import { formatLastMeetup, formatMeetupInterval } from '../../src/domain/person/personWording';
import { buildJournal, buildMoment, buildPerson } from '../support/builders';
import { buildFormatter } from '../support/formatter';
import { setTimeZone } from '../support/timeZone';

const NOW = new Date('2027-01-09T12:00:00Z');
const formatter = buildFormatter();

function getFact(kind, { personFields = {}, startAt = '2027-01-01T19:00:00Z', now = NOW }) {
  const person = buildPerson({ id: 'sam', ...personFields });
  const journal = buildJournal({ people: [person], moments: [buildMoment({ startAt, personIds: ['sam'] })] });
  const fact = listPersonFacts(journal, person, formatter, now).find((candidate) => candidate.kind === kind);
  return fact && [fact.title, fact.detail];
}

describe('birthday', () => {
  it.each([
    ['2027-02-01', 'Turns 31 on Feb 28, 2027 · in 27 days'],
    ['2028-02-01', 'Turns 32 on Feb 29, 2028 · in 28 days'],
  ])('of 29 February 1996, seen on %s, reads "%s"', (today, expectedDetail) => {
    const fact = getFact('birthday', { personFields: { birthday: '1996-02-29' }, now: new Date(today) });

    expect(fact).toEqual(['Born February 29, 1996', expectedDetail]);
  });

  it('has no age without a year', () => {
    const fact = getFact('birthday', { personFields: { birthday: '--02-29' } });

    expect(fact).toEqual(['Born February 29', 'Next on Feb 28, 2027 · in 50 days']);
  });

  it('keeps its day west of UTC', () => {
    setTimeZone('America/Vancouver');

    const fact = getFact('birthday', { personFields: { birthday: '1991-08-01' } });

    expect(fact).toEqual(['Born August 1, 1991', 'Turns 36 on Aug 1, 2027 · in 204 days']);
  });

  it('has no age or countdown for an archived person', () => {
    const fact = getFact('birthday', { personFields: { birthday: '1931-08-01', archivedAt: '2027-01-01T10:00:00Z' } });

    expect(fact).toEqual(['Birthday', 'August 1, 1931']);
  });
});

describe('anniversary', () => {
  it('does not appear in the first year', () => {
    const fact = getFact('anniversary', { startAt: '2026-01-10T19:00:00Z' });

    expect(fact).toEqual(['First moment together', 'January 10, 2026']);
  });

  it('of 29 February falls on 28 February in a common year', () => {
    const fact = getFact('anniversary', { startAt: '2024-02-29T19:00:00Z', now: new Date('2027-02-01') });

    expect(fact).toEqual(['2-year anniversary', 'Next on Feb 28, 2027 · in 27 days']);
  });
});

describe('keep in touch', () => {
  it.each([
    ['2027-01-01T19:00:00Z', 'Due in 6 days'],
    ['2026-12-26T19:00:00Z', 'It’s time to catch up'],
  ])('after a meetup on %s reads "%s"', (startAt, expectedDetail) => {
    const fact = getFact('keepInTouch', { personFields: { meetupIntervalDays: 14 }, startAt });

    expect(fact).toEqual(['Meet every 2 weeks', expectedDetail]);
  });

  it('is paused while alerts are off', () => {
    const fact = getFact('keepInTouch', { personFields: { meetupIntervalDays: 30, alertsEnabled: false } });

    expect(fact).toEqual(['Meet every month', 'Paused while alerts are off']);
  });

  it('gives an interval that is not an option in days', () => {
    expect(formatMeetupInterval(45)).toBe('every 45 days');
  });
});

it.each([
  ['2027-01-09T08:00:00Z', 'Last met today'],
  ['2027-01-05T23:00:00Z', 'Last met 4 days ago'],
  ['2027-01-10T00:30:00+13:00', 'Last met today'],
  ['2027-01-09T19:00:00Z', 'Last met: Not yet'],
])('describes an only moment at %s as "%s"', (startAt, expectedText) => {
  expect(formatLastMeetup([buildMoment({ startAt })], NOW)).toBe(expectedText);
});
