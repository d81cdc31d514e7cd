import type { FileChooser, Locator, Page } from '@playwright/test';

import { getDayOfMonth, getYear } from '../../src/domain/time/calendar';
import type { CalendarDate, ClockTime } from '../../src/types/time';
import { createJpeg, type JpegOptions } from './createJpeg';

function locatePicker(page: Page, fieldLabel: string): Locator {
  return page.getByRole('dialog').filter({ has: page.getByRole('combobox', { name: fieldLabel }) });
}

/** Presses a button of the open system dialog or permission prompt. */
export async function answerDialog(page: Page, buttonLabel: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonLabel, exact: true }).click();
}

/** Selects and confirms `date` in the open date picker. */
export async function pickDate(page: Page, date: CalendarDate): Promise<void> {
  const picker = locatePicker(page, 'Year');
  await picker.getByRole('combobox', { name: 'Year' }).selectOption(String(getYear(date)));
  await picker.getByRole('combobox', { name: 'Month' }).selectOption({ index: Number(date.slice(5, 7)) - 1 });
  await picker.getByText(String(getDayOfMonth(date)), { exact: true }).click();
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Selects and confirms `time` in the open time picker, which has a 12-hour clock in the tests' locale. */
export async function pickTime(page: Page, time: ClockTime): Promise<void> {
  const hour = Number(time.slice(0, 2));
  const picker = locatePicker(page, 'Hour');
  await picker.getByRole('combobox', { name: 'AM or PM' }).selectOption(hour < 12 ? 'AM' : 'PM');
  await picker.getByRole('combobox', { name: 'Hour' }).selectOption({ value: String(hour) });
  await picker.getByRole('combobox', { name: 'Minute' }).selectOption({ label: time.slice(3) });
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

/** Presses `button` and answers the photo picker with `photoCount` JPEGs of different colours. */
export async function choosePhotos(button: Locator, photoCount: number, options: JpegOptions = {}): Promise<void> {
  const photos = Array.from({ length: photoCount }, async (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await createJpeg(button.page(), { hue: (360 * index) / photoCount, ...options }),
  }));
  await chooseFiles(button, await Promise.all(photos));
}

/** Presses `button` and returns the local path of the file that it shares or saves to the photo library. */
export async function receiveSharedFile(button: Locator): Promise<string> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return download.path();
}
