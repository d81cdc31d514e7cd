import { listMoments } from '../../src/domain/moment/momentQueries';
import { getPlanAlertTime } from '../../src/domain/plan/alertTimes';
import { createPlanDraft, findPlanDraft } from '../../src/domain/plan/planDraft';
import {
  cancelPlanAfterConfirmation,
  deletePlanAfterConfirmation,
  markPlanHappened,
  savePlanDraft,
} from '../../src/services/plans';
import { buildPerson, buildPlan } from '../support/builders';
import { createTestDependencies, readStoredJournal } from '../support/device';
import { setTimeZone } from '../support/timeZone';

const NOW = new Date('2027-05-13T00:20:00Z');
const people = [buildPerson({ id: 'sam' })];
const plan = buildPlan({ startAt: '2027-05-12T21:00:00Z', personIds: ['sam'] });
const yearlyPlan = { ...plan, repeatYearly: true };

beforeEach(() => {
  jest.setSystemTime(NOW);
});

describe('savePlanDraft', () => {
  const draft = { ...createPlanDraft('ramen', { kind: 'plan' }, NOW), title: 'Ramen' };

  it('stores one plan when called twice', async () => {
    const dependencies = await createTestDependencies();

    await Promise.all([savePlanDraft(dependencies, draft), savePlanDraft(dependencies, draft)]);

    expect((await readStoredJournal(dependencies)).plans).toHaveLength(1);
  });

  it('drops the id of a person who no longer exists', async () => {
    const dependencies = await createTestDependencies({ people });

    await savePlanDraft(dependencies, { ...draft, personIds: ['sam', 'deleted'] });

    expect((await readStoredJournal(dependencies)).plans).toMatchObject([{ personIds: ['sam'] }]);
  });
});

describe('markPlanHappened', () => {
  it('adds a moment with the title, start and people of the plan', async () => {
    const dependencies = await createTestDependencies({ people, plans: [plan] });

    const momentId = await markPlanHappened(dependencies, plan);

    expect(listMoments((await readStoredJournal(dependencies)).months)).toMatchObject([
      { id: momentId, type: 'other', note: 'Ramen', startAt: '2027-05-12T21:00:00Z', personIds: ['sam'] },
    ]);
  });

  it('closes the plan with the id of its moment', async () => {
    const dependencies = await createTestDependencies({ people, plans: [plan] });

    const momentId = await markPlanHappened(dependencies, plan);

    expect((await readStoredJournal(dependencies)).plans).toMatchObject([{ state: 'done', momentId }]);
  });

  it('commits once', async () => {
    const dependencies = await createTestDependencies({ people, plans: [plan] });
    const onCommit = jest.fn();
    dependencies.journalStore.subscribe(onCommit);

    await markPlanHappened(dependencies, plan);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it.each([plan, yearlyPlan])('adds one moment when called twice with repeatYearly $repeatYearly', async (target) => {
    const dependencies = await createTestDependencies({ people, plans: [target] });

    await Promise.all([markPlanHappened(dependencies, target), markPlanHappened(dependencies, target)]);

    expect(listMoments((await readStoredJournal(dependencies)).months)).toHaveLength(1);
  });

  it.each([
    ['2027-05-12T21:00:00+02:00', '2028-05-12T21:00:00+02:00'],
    ['2024-06-01T21:00:00+02:00', '2027-06-01T21:00:00+02:00'],
    ['2027-03-27T21:00:00+01:00', '2028-03-27T21:00:00+02:00'],
  ])('moves a yearly plan from %s to %s', async (startAt, expectedStartAt) => {
    setTimeZone('Europe/Madrid');
    const dependencies = await createTestDependencies({ people, plans: [{ ...yearlyPlan, startAt }] });

    await markPlanHappened(dependencies, { ...yearlyPlan, startAt });

    const { plans } = await readStoredJournal(dependencies);
    expect(plans).toMatchObject([{ state: 'scheduled', startAt: expectedStartAt }]);
  });
});

describe('cancelPlanAfterConfirmation', () => {
  it('moves a yearly plan to next year', async () => {
    const dependencies = await createTestDependencies({ people, plans: [yearlyPlan] });

    await cancelPlanAfterConfirmation(dependencies, yearlyPlan);

    const { plans } = await readStoredJournal(dependencies);
    expect(plans).toMatchObject([{ state: 'scheduled', startAt: '2028-05-12T21:00:00Z' }]);
  });

  it('keeps an upcoming plan when the confirmation is declined', async () => {
    const upcomingPlan = buildPlan({ startAt: '2027-06-01T19:00:00Z' });
    const dependencies = await createTestDependencies({ plans: [upcomingPlan] });
    dependencies.dialogs.isConfirmed = false;

    await cancelPlanAfterConfirmation(dependencies, upcomingPlan);

    expect((await readStoredJournal(dependencies)).plans).toMatchObject([{ state: 'scheduled' }]);
  });
});

describe('a yearly plan', () => {
  const LEAP_DAY = '2028-02-29T19:00:00Z';

  const getJournal = ({ journalStore }) => journalStore.getState().journal;
  const getPlan = (dependencies) => getJournal(dependencies).plans[0];
  const storeYearlyPlan = (startAt) => createTestDependencies({ people, plans: [{ ...yearlyPlan, startAt }] });

  async function skipOccurrences(dependencies, occurrenceCount) {
    for (let index = 0; index < occurrenceCount; index += 1) {
      await cancelPlanAfterConfirmation(dependencies, getPlan(dependencies));
    }
  }

  it.each([
    [1, '2029-02-28T19:00:00Z'],
    [4, '2032-02-29T19:00:00Z'],
  ])('on 29 February is, after %i occurrences, at %s', async (occurrenceCount, expectedStartAt) => {
    const dependencies = await storeYearlyPlan(LEAP_DAY);

    await skipOccurrences(dependencies, occurrenceCount);

    expect(getPlan(dependencies).startAt).toBe(expectedStartAt);
  });

  it.each([
    [{ title: 'Leap party' }, '2032-02-29T19:00:00Z'],
    [{ time: '20:00' }, '2032-02-29T20:00:00Z'],
    [{ date: '2029-03-01' }, '2032-03-01T19:00:00Z'],
  ])('on 29 February that is edited with %j in a common year recurs at %s', async (changes, expectedStartAt) => {
    const dependencies = await storeYearlyPlan(LEAP_DAY);
    await skipOccurrences(dependencies, 1);

    await savePlanDraft(dependencies, { ...findPlanDraft(getJournal(dependencies), 'plan', plan.id), ...changes });
    await skipOccurrences(dependencies, 3);

    expect(getPlan(dependencies).startAt).toBe(expectedStartAt);
  });

  it('alerts on 29 February while the occurrence of a common year is unanswered', async () => {
    const dependencies = await storeYearlyPlan(LEAP_DAY);

    await skipOccurrences(dependencies, 3);

    expect(getPlanAlertTime(getPlan(dependencies), new Date('2032-01-01'))).toEqual(new Date('2032-02-29T19:00:00Z'));
  });

  it('returns to its clock time after a year in which daylight saving skips it', async () => {
    setTimeZone('Europe/Madrid');
    const dependencies = await storeYearlyPlan('2027-03-26T02:30:00+01:00');

    await skipOccurrences(dependencies, 2);

    expect(getPlan(dependencies).startAt).toBe('2029-03-26T02:30:00+02:00');
  });

  it('keeps today’s occurrence when last year’s is answered', async () => {
    const dependencies = await storeYearlyPlan('2026-05-13T21:00:00Z');

    await markPlanHappened(dependencies, getPlan(dependencies));

    expect(getPlan(dependencies).startAt).toBe('2027-05-13T21:00:00Z');
  });
});

describe('deletePlanAfterConfirmation', () => {
  it('keeps the plan when the confirmation is declined', async () => {
    const dependencies = await createTestDependencies({ people, plans: [plan] });
    dependencies.dialogs.isConfirmed = false;

    await deletePlanAfterConfirmation(dependencies, 'plan', plan.id);

    expect((await readStoredJournal(dependencies)).plans).toEqual([plan]);
  });
});
