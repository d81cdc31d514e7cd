import { EMPTY_JOURNAL, updateSettings } from '../../src/domain/journal';
import { addCalendarDays } from '../../src/domain/time/calendar';
import { syncAlerts } from '../../src/services/syncAlerts';
import type { Journal } from '../../src/types/journal';
import { buildMoment, buildPerson, buildPlan, buildReminder, type JournalContent } from '../support/builders';
import { createTestDependencies, listPendingTitles, loadDependencies, type TestDependencies } from '../support/device';
import { setTimeZone } from '../support/timeZone';

const sam = buildPerson({ id: 'sam', birthday: '--02-01' });
const CONTENT = {
  people: [sam],
  plans: [buildPlan()],
  moments: [buildMoment({ startAt: '2025-03-14T19:00:00Z', personIds: ['sam'] })],
};

async function createSyncedDependencies(content: JournalContent = CONTENT) {
  const dependencies = await createTestDependencies(content);
  await syncAlerts(dependencies);
  return dependencies;
}

async function commitAndSync(dependencies: TestDependencies, update: (journal: Journal) => Journal) {
  await dependencies.journalStore.commitChanges(update);
  await syncAlerts(dependencies);
}

it('schedules and cancels nothing after a change that affects no alert', async () => {
  const dependencies = await createSyncedDependencies();
  const scheduleAlert = jest.spyOn(dependencies.notifications, 'scheduleAlert');
  const cancelAlert = jest.spyOn(dependencies.notifications, 'cancelAlert');

  await commitAndSync(dependencies, (journal) => ({ ...journal, people: [{ ...sam, notes: 'No mushrooms' }] }));

  expect(scheduleAlert).not.toHaveBeenCalled();
  expect(cancelAlert).not.toHaveBeenCalled();
});

it('leaves one alert per date after nickname edits, relaunches and toggles', async () => {
  const dependencies = await createSyncedDependencies();

  for (const nickname of ['S', 'Sa', 'Samu', 'Samuel', 'Sammy']) {
    await commitAndSync(dependencies, (journal) => ({ ...journal, people: [{ ...sam, nickname }] }));
  }
  await syncAlerts(await loadDependencies(dependencies));
  await syncAlerts(await loadDependencies(dependencies));
  await commitAndSync(dependencies, (journal) => updateSettings(journal, { anniversaryAlerts: false }));
  await commitAndSync(dependencies, (journal) => updateSettings(journal, { anniversaryAlerts: true }));

  expect(listPendingTitles(dependencies)).toEqual(['Anniversary with Sammy', 'Ramen', 'Sammy’s birthday']);
});

it('replaces an alert whose text changed', async () => {
  const dependencies = await createSyncedDependencies({ people: [sam] });

  await commitAndSync(dependencies, (journal) => ({ ...journal, people: [{ ...sam, nickname: 'Sammy' }] }));

  expect(listPendingTitles(dependencies)).toEqual(['Sammy’s birthday']);
});

it('refills the list to 60 after deliveries', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder({ date: addCalendarDays('2027-01-10', index) }),
  );
  const dependencies = await createSyncedDependencies({ reminders });
  jest.setSystemTime(new Date('2027-01-14T12:00:00Z'));
  expect(dependencies.notifications.deliverDueAlerts()).toHaveLength(5);

  await syncAlerts(dependencies);

  expect(dependencies.notifications.pendingAlerts.size).toBe(60);
});

it('schedules the other alerts when the system rejects one', async () => {
  const dependencies = await createTestDependencies(CONTENT);
  jest.spyOn(dependencies.notifications, 'scheduleAlert').mockRejectedValueOnce(new Error('Invalid trigger'));

  await syncAlerts(dependencies);

  expect(listPendingTitles(dependencies)).toEqual(['Anniversary with Sam', 'Sam’s birthday']);
});

it.each(['undetermined', 'denied'] as const)('schedules nothing while permission is %s', async (permission) => {
  const dependencies = await createTestDependencies(CONTENT);
  dependencies.notifications.permission = permission;

  await syncAlerts(dependencies);

  expect(listPendingTitles(dependencies)).toEqual([]);
});

it('cancels the alerts of an erased journal, even without permission', async () => {
  const dependencies = await createSyncedDependencies();
  dependencies.notifications.permission = 'denied';

  await dependencies.journalStore.replaceJournal(EMPTY_JOURNAL);
  await syncAlerts(dependencies);

  expect(listPendingTitles(dependencies)).toEqual([]);
});

it('keeps the pending alerts when the journal failed to load', async () => {
  const dependencies = await createSyncedDependencies({ plans: [buildPlan()] });
  await dependencies.storage.setItem('currentRevisionId', 'unknown');

  await syncAlerts(await loadDependencies(dependencies));

  expect(listPendingTitles(dependencies)).toEqual(['Ramen']);
});

it.each([
  ['keeps', '2027-01-12T19:10:00Z', ['Ramen']],
  ['cancels', '2027-01-12T20:00:00Z', []],
])('%s an undelivered 19:00 alert at %s', async (_action, now, expectedTitles) => {
  const dependencies = await createSyncedDependencies({ plans: [buildPlan()] });
  jest.setSystemTime(new Date(now));

  await syncAlerts(dependencies);

  expect(listPendingTitles(dependencies)).toEqual(expectedTitles);
});

it('cancels an undelivered alert whose plan was deleted', async () => {
  const dependencies = await createSyncedDependencies({ plans: [buildPlan()] });
  jest.setSystemTime(new Date('2027-01-12T19:10:00Z'));

  await commitAndSync(dependencies, (journal) => ({ ...journal, plans: [] }));

  expect(listPendingTitles(dependencies)).toEqual([]);
});

describe('in a new time zone', () => {
  it.each([
    ['moves a birthday alert to 09:00 local time', { people: [sam] }, '2027-02-01T09:00:00+09:00'],
    ['keeps the instant of a plan alert', { plans: [buildPlan()] }, '2027-01-12T19:00:00Z'],
  ])('%s', async (_description, content, expectedTime) => {
    const dependencies = await createSyncedDependencies(content);
    setTimeZone('Asia/Tokyo');

    await syncAlerts(dependencies);

    expect([...dependencies.notifications.pendingAlerts.values()]).toMatchObject([
      { fireAtMs: Date.parse(expectedTime) },
    ]);
  });
});
