import { test } from '../support/fixtures';
import { choosePhotos } from '../support/systemUi';
import { changeDevSettings, fillField, locateButton, openJournal, pressButtons, selectRadio } from './actions';
import { captureScrollingState, captureState } from './captureState';

test('timeline, day and moment', async ({ page }) => {
  await openJournal(page, 'sample');
  await captureScrollingState(page, 'timeline');
  await pressButtons(page, 'Jump to a day');
  await captureState(page, 'timeline-date-picker');
  await pressButtons(page, 'Cancel', /^Friday, January 8/);
  await captureScrollingState(page, 'day');
  await pressButtons(page, /^Dinner with/);
  await captureScrollingState(page, 'moment');
  await pressButtons(page, 'Photo 2 of 3');
  await captureState(page, 'moment-photo-viewer');
  await pressButtons(page, 'Close', 'Edit');
  await captureScrollingState(page, 'moment-form-edit');
  await pressButtons(page, 'Cancel', 'Back');
  await selectRadio(page, /^Thursday/);
  await pressButtons(page, /^Movie night with/);
  await captureState(page, 'moment-film');
  await pressButtons(page, 'Back');
  await selectRadio(page, /^Wednesday/);
  await captureState(page, 'day-plan-only');
  await pressButtons(page, 'Back', /^Thursday, December 31/, /Clay studio/);
  await captureState(page, 'moment-without-photos');
  await pressButtons(page, 'Delete');
  await captureState(page, 'moment-delete-dialog');
});

test('moment form', async ({ page }) => {
  await openJournal(page, 'sample');
  await pressButtons(page, 'New moment');
  await captureState(page, 'moment-form-new');
  await pressButtons(page, 'Save');
  await captureState(page, 'moment-form-error');
  await pressButtons(page, 'Add people');
  await captureState(page, 'moment-form-people');
  await pressButtons(page, 'Done', 'Add end');
  await selectRadio(page, 'Movie night');
  await choosePhotos(locateButton(page, 'Add photos'), 2, { exifDateTime: '2026:12:24 18:00:00' });
  await locateButton(page, 'Remove photo 2').scrollIntoViewIfNeeded();
  await captureScrollingState(page, 'moment-form-photo-date');
});

test('film search', async ({ page }) => {
  await openJournal(page, 'empty');
  await pressButtons(page, 'Log your first');
  await selectRadio(page, 'Movie night');
  await pressButtons(page, /^Find film/);
  await captureState(page, 'film-search-empty');
  await fillField(page, 'Film title', 'zzz');
  await page.getByText('No films found').waitFor();
  await captureState(page, 'film-search-no-results');
  await changeDevSettings(page, { filmSourceMode: 'timeout' });
  await fillField(page, 'Film title', 'Dune');
  await captureState(page, 'film-search-loading');
  await page.getByText('The search took too long').waitFor();
  await captureState(page, 'film-search-timeout');
  await changeDevSettings(page, { filmSourceMode: 'offline' });
  await pressButtons(page, 'Try again');
  await page.getByText('Film search needs a connection').waitFor();
  await captureState(page, 'film-search-offline');
  await changeDevSettings(page, { filmSourceMode: 'online' });
  await fillField(page, 'Film title', 'Al');
  await locateButton(page, 'Alien, 1979').waitFor();
  await captureState(page, 'film-search-results');
  await pressButtons(page, 'Alien, 1979');
  await captureState(page, 'moment-form-film');
  await changeDevSettings(page, { storageLevel: 'full' });
  await pressButtons(page, 'Save');
  await captureState(page, 'moment-form-save-failure');
});

test('search', async ({ page }) => {
  await openJournal(page, 'sample');
  await pressButtons(page, 'Search');
  await captureState(page, 'search-empty');
  await fillField(page, 'Search your journal', 'ines');
  await captureScrollingState(page, 'search-results');
  await pressButtons(page, 'Type filter');
  await page.getByRole('checkbox', { name: 'Solo' }).click();
  await captureState(page, 'search-filter');
  await pressButtons(page, 'Done');
  await fillField(page, 'Search your journal', 'zzz');
  await captureState(page, 'search-no-results');
});
