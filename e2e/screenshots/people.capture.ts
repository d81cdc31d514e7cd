import { fillField, openTab, pressButtons, selectRadio } from '../support/controls';
import { test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { captureScrollingState, captureState } from './captureState';

test('people, profile and merge', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  await openTab(page, 'People');
  await captureScrollingState(page, 'people');
  await selectRadio(page, /^Due/);
  await captureState(page, 'people-due');
  await selectRadio(page, /^Archived/);
  await pressButtons(page, /^Daniel/);
  await captureState(page, 'person-archived');
  await pressButtons(page, 'Back');
  await fillField(page, 'Search people', 'Noor');
  await captureState(page, 'people-no-results');
  await fillField(page, 'Search people', 'Maya');
  await pressButtons(page, /^Maya Okafor/);
  await captureScrollingState(page, 'person');
  await pressButtons(page, 'Edit');
  await captureScrollingState(page, 'person-form-edit');
  await pressButtons(page, /^Merge with a duplicate/);
  await captureState(page, 'person-merge-candidates');
  await pressButtons(page, /^Amara Diallo/);
  await captureScrollingState(page, 'person-merge-review');
});

test('person form', async ({ page }) => {
  await openApp(page, { journal: 'sample', contactsPermission: 'denied' });
  await openTab(page, 'People');
  await pressButtons(page, 'New person');
  await captureState(page, 'person-form-new');
  await pressButtons(page, 'Import from contacts', 'Save');
  await captureState(page, 'person-form-permission-denied');
  await fillField(page, 'Name', 'Mum');
  await captureState(page, 'person-form-namesake');
});

test('plans and reminders', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  await pressButtons(page, /^Dumpling night/);
  await captureScrollingState(page, 'plan');
  await pressButtons(page, 'Back', /^Climbing/);
  await captureState(page, 'plan-unanswered');
  await pressButtons(page, 'Back', 'Plan hangout');
  await captureScrollingState(page, 'plan-form-new');
  await selectRadio(page, 'Date reminder');
  await pressButtons(page, 'Save');
  await captureState(page, 'plan-form-reminder-error');
});

test('notification permission denied', async ({ page }) => {
  await openApp(page, { journal: 'sample', notificationPermission: 'denied' });
  await pressButtons(page, /^Dumpling night/);
  await captureState(page, 'plan-permission-denied');
  await pressButtons(page, 'Back');
  await openTab(page, 'Profile');
  await captureState(page, 'profile-permission-denied');
});
