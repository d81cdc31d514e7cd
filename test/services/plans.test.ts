import { listMoments } from '../../src/domain/moment/momentQueries';
import { createPlanDraft } from '../../src/domain/plan/planDraft';
import {
  cancelAfterConfirmation,
  deleteAfterConfirmation,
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
  jest.useFakeTimers({ now: NOW });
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
  it('adds the moment and closes the plan in one commit', async () => {
    const dependencies = await createTestDependencies({ people, plans: [plan] });
    const commitListener = jest.fn();
    dependencies.journalStore.subscribe(commitListener);

    const momentId = await markPlanHappened(dependencies, plan);

    const journal = await readStoredJournal(dependencies);
    expect(listMoments(journal.months)).toMatchObject([
      { id: momentId, type: 'other', note: 'Ramen', startAt: '2027-05-12T21:00:00Z', personIds: ['sam'] },
    ]);
    expect(journal.plans).toMatchObject([{ state: 'done', momentId }]);
    expect(commitListener).toHaveBeenCalledTimes(1);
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

describe('cancelAfterConfirmation', () => {
  it('moves a yearly plan to next year', async () => {
    const dependencies = await createTestDependencies({ people, plans: [yearlyPlan] });

    await cancelAfterConfirmation(dependencies, yearlyPlan);

    const { plans } = await readStoredJournal(dependencies);
    expect(plans).toMatchObject([{ state: 'scheduled', startAt: '2028-05-12T21:00:00Z' }]);
  });

  it('keeps an upcoming plan when the confirmation is declined', async () => {
    const upcomingPlan = buildPlan({ startAt: '2027-06-01T19:00:00Z' });
    const dependencies = await createTestDependencies({ plans: [upcomingPlan] });
    dependencies.dialogs.isConfirmed = false;

    await cancelAfterConfirmation(dependencies, upcomingPlan);

    expect((await readStoredJournal(dependencies)).plans).toMatchObject([{ state: 'scheduled' }]);
  });
});

describe('deleteAfterConfirmation', () => {
  it('keeps the plan when the confirmation is declined', async () => {
    const dependencies = await createTestDependencies({ people, plans: [plan] });
    dependencies.dialogs.isConfirmed = false;

    await deleteAfterConfirmation(dependencies, 'plan', plan.id);

    expect((await readStoredJournal(dependencies)).plans).toEqual([plan]);
  });
});
