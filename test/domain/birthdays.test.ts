import {
  convertContactBirthday,
  joinBirthday,
  splitBirthday,
  validateBirthday,
} from '../../src/domain/person/birthdays';

const TODAY = '2027-01-09';

it.each(['1991-08-01', '1996-02-29', '--02-29', '--12-31', undefined])('splits and joins %s unchanged', (birthday) => {
  expect(joinBirthday(splitBirthday(birthday))).toBe(birthday);
});

it.each([
  [{ day: 1, month: 8, year: 1991 }, '1991-08-01'],
  [{ day: 1, month: 8, year: 1604 }, '--08-01'],
  [{ day: 29, month: 2 }, '--02-29'],
])('converts the contact birthday %j to %s', (contactBirthday, expectedBirthday) => {
  expect(joinBirthday(convertContactBirthday(contactBirthday))).toBe(expectedBirthday);
});

it.each([
  { day: '', month: '', year: '' },
  { day: '29', month: '2', year: '' },
  { day: '29', month: '2', year: '1996' },
  { day: '09', month: '1', year: '2027' },
])('accepts %j', (parts) => {
  expect(validateBirthday(parts, TODAY)).toBeUndefined();
});

it.each([
  [{ day: '', month: '8', year: '' }, 'Add both the day and the month'],
  [{ day: '', month: '', year: '1991' }, 'Add both the day and the month'],
  [{ day: '1', month: '8', year: '91' }, 'Use four digits for the year, or leave it out'],
  [{ day: '1', month: '8', year: '-' }, 'Use four digits for the year, or leave it out'],
  [{ day: '29', month: '2', year: '1995' }, 'That date doesn’t exist'],
  [{ day: '31', month: '4', year: '' }, 'That date doesn’t exist'],
  [{ day: '1st', month: '4', year: '' }, 'That date doesn’t exist'],
  [{ day: '10', month: '1', year: '2027' }, 'That date is in the future'],
])('rejects %j with "%s"', (parts, expectedMessage) => {
  expect(validateBirthday(parts, TODAY)).toBe(expectedMessage);
});
