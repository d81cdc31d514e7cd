import { buildMoment, buildPerson, type JournalContent } from './builders';

/** Sam, with the photos `a` to `e` across three moments in the four weeks before 9 January 2027. */
export function buildReelContent(overrides: JournalContent = {}): JournalContent {
  const personIds = ['sam'];
  return {
    people: [buildPerson({ id: 'sam', name: 'Sam' })],
    moments: [
      buildMoment({ startAt: '2026-12-20T10:00:00Z', personIds, photoIds: ['a', 'b'], placeName: 'Cascais' }),
      buildMoment({ startAt: '2026-12-28T19:00:00Z', personIds, photoIds: ['c', 'd'] }),
      buildMoment({ startAt: '2027-01-08T19:00:00Z', personIds, photoIds: ['e'] }),
    ],
    ...overrides,
  };
}
