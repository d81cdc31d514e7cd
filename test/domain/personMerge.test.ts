import { listMergeCandidates, previewMerge } from '../../src/domain/person/personMerge';
import { buildJournal, buildMoment, buildPerson } from '../support/builders';

function buildPreview(targetFields, sourceFields, content = {}) {
  const target = buildPerson({ id: 'target', ...targetFields });
  const source = buildPerson({ id: 'source', ...sourceFields });
  return previewMerge(buildJournal({ people: [target, source], ...content }), target, source);
}

it.each([
  ['nickname', undefined, 'Sammy', 'Sammy'],
  ['photoUri', undefined, 'avatars/a.jpg', 'avatars/a.jpg'],
  ['meetupIntervalDays', 14, 30, 14],
  ['birthday', undefined, '--08-01', '--08-01'],
  ['birthday', '--08-01', '1991-08-01', '1991-08-01'],
  ['birthday', '--08-01', '1991-09-02', '--08-01'],
  ['birthday', '1991-08-01', undefined, '1991-08-01'],
  ['notes', 'No mushrooms', 'Moves in April', 'No mushrooms\n\nMoves in April'],
  ['notes', '', 'Moves in April', 'Moves in April'],
  ['notes', 'No mushrooms', 'No mushrooms', 'No mushrooms'],
  ['createdAt', '2026-05-01T10:00:00Z', '2024-05-01T10:00:00Z', '2024-05-01T10:00:00Z'],
  ['archivedAt', undefined, '2026-05-01T10:00:00Z', '2026-05-01T10:00:00Z'],
  ['alertsEnabled', true, false, false],
])('merges the %s values %j and %j into %j', (field, targetValue, sourceValue, expectedValue) => {
  const { mergedPerson } = buildPreview({ [field]: targetValue }, { [field]: sourceValue });

  expect(mergedPerson[field]).toBe(expectedValue);
});

it('lists each field whose source value is lost', () => {
  const { conflictFields } = buildPreview(
    { name: 'Sam', birthday: '--08-01', photoUri: 'avatars/a.jpg' },
    { name: 'Samuel', birthday: '--09-02', photoUri: 'avatars/b.jpg', nickname: 'Sammy' },
  );

  expect(conflictFields).toEqual(['name', 'birthday', 'photoUri']);
});

it('reports no conflict for the same birthday without a year', () => {
  expect(buildPreview({ birthday: '1991-08-01' }, { birthday: '--08-01' }).conflictFields).toEqual([]);
});

it('counts a moment with both people once', () => {
  const moments = [buildMoment({ personIds: ['target', 'source'] }), buildMoment({ personIds: ['source'] })];

  expect(buildPreview({}, {}, { moments }).momentCount).toBe(2);
});

it('lists people with the same first name first', () => {
  const people = ['Ari', 'Zoe', 'Zoë Lindqvist'].map((name) => buildPerson({ name }));

  expect(listMergeCandidates(people, people[1]).map(({ name }) => name)).toEqual(['Zoë Lindqvist', 'Ari']);
});

it('counts a draft of the notes against the limit', () => {
  expect(buildPreview({}, { notesDraft: 'x'.repeat(5003) }).excessNotesLength).toBe(3);
});
