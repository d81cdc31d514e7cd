import { convertDraftToPlan, createPlanDraft, findPlanDraft, validatePlanDraft } from '../../src/domain/plan/planDraft';
import { buildJournal, buildPlan } from '../support/builders';

const NOW = new Date('2027-01-09T12:00:00Z');

describe('createPlanDraft', () => {
  it.each([
    ['12:00', { date: '2027-01-09', time: '19:00', alertOffsetMin: 60 }],
    ['18:10', { date: '2027-01-09', time: '19:00', alertOffsetMin: 0 }],
    ['20:30', { date: '2027-01-09', time: '21:00', alertOffsetMin: 0 }],
    ['23:30', { date: '2027-01-10', time: '19:00', alertOffsetMin: 60 }],
  ])('at %s, defaults to a plan with a future alert time', (time, expected) => {
    expect(createPlanDraft('id', { kind: 'plan' }, new Date(`2027-01-09T${time}:00Z`))).toMatchObject(expected);
  });
});

describe('convertDraftToPlan', () => {
  const journal = buildJournal({ plans: [buildPlan({ id: 'ramen', startAt: '2027-01-12T19:00:00+09:00' })] });
  const draft = findPlanDraft(journal, 'plan', 'ramen')!;

  it('keeps the UTC offset of an unchanged time', () => {
    expect(convertDraftToPlan({ ...draft, title: 'Udon' }).startAt).toBe('2027-01-12T19:00:00+09:00');
  });

  it('reads a changed time in the time zone of the device', () => {
    expect(convertDraftToPlan({ ...draft, time: '20:00' }).startAt).toBe('2027-01-12T20:00:00Z');
  });
});

describe.each(['plan', 'reminder'] as const)('validatePlanDraft for a %s', (kind) => {
  it.each([
    ['Add a title', '   '],
    ['Keep it to 200 characters or fewer', 'a'.repeat(201)],
  ])('reports "%s"', (expectedError, title) => {
    expect(validatePlanDraft({ ...createPlanDraft('id', { kind }, NOW), title })).toEqual({ title: expectedError });
  });
});
