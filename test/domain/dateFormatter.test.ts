import { buildFormatter } from '../support/formatter';
import { setTimeZone } from '../support/timeZone';

it.each([
  ['en-US', '2027-01-03', '2027-01-09', 'Jan 3–9'],
  ['en-GB', '2027-01-04', '2027-01-10', '4–10 Jan'],
  ['en-GB', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formats the %s range from %s to %s as %s', (languageTag, firstDate, lastDate, expectedText) => {
  expect(buildFormatter({ languageTag }).formatDateRange(firstDate, lastDate)).toBe(expectedText);
});

it.each([
  ['2027-03-14', 'Mar 14'],
  ['2026-03-14', 'Mar 14, 2026'],
])('formats %s as %s in 2027', (date, expectedText) => {
  expect(buildFormatter().formatDate(date, 'monthDay')).toBe(expectedText);
});

it.each(['America/Vancouver', 'Pacific/Kiritimati'])('keeps a calendar date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(buildFormatter().formatDateWithoutYear('1991-08-01', 'monthDay')).toBe('Aug 1');
});

it('follows the 24-hour clock setting over the language', () => {
  expect(buildFormatter({ languageTag: 'en-US', uses24HourClock: true }).formatTime('00:05')).toBe('00:05');
});
