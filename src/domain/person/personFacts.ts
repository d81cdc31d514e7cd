import type { Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { listMomentsWithPerson } from '../moment/momentQueries';
import { countDaysBetween, getNextYearlyDate, getYear, toCalendarDate } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { formatDayOffset, joinDetails } from '../wording';
import { getBirthYear } from './birthdays';
import { getMeetupDueDate } from './keepInTouch';
import { isArchived } from './people';
import { formatBirthday, formatMeetupInterval } from './personWording';
import { getAnniversary, type Anniversary } from './relationship';

export interface PersonFact {
  kind: 'anniversary' | 'birthday' | 'keepInTouch';
  title: string;
  detail: string;
}

/** Returns the rows of the profile's dates card. An archived person's dates have no age and no countdown. */
export function listPersonFacts(journal: Journal, person: Person, formatter: DateFormatter, now: Date): PersonFact[] {
  const today = toCalendarDate(now);
  const anniversary = getAnniversary(listMomentsWithPerson(journal.months, person.id), now);
  return [
    anniversary && describeAnniversary(person, anniversary, formatter, today),
    describeBirthday(person, formatter, today),
    isArchived(person) ? undefined : describeKeepInTouch(person, getMeetupDueDate(journal, person, now), today),
  ].filter((fact) => fact !== undefined);
}

function describeAnniversary(
  person: Person,
  { firstMomentDate, nextDate, years }: Anniversary,
  formatter: DateFormatter,
  today: CalendarDate,
): PersonFact {
  const kind = 'anniversary';
  return years < 1 || isArchived(person)
    ? { kind, title: 'First moment together', detail: formatter.formatDateWithYear(firstMomentDate, 'longMonthDay') }
    : { kind, title: `${years}-year anniversary`, detail: formatCountdown('Next', nextDate, formatter, today) };
}

function describeBirthday(person: Person, formatter: DateFormatter, today: CalendarDate): PersonFact | undefined {
  const { birthday } = person;
  if (birthday === undefined) {
    return undefined;
  }
  const birthdayText = formatBirthday(birthday, formatter);
  if (isArchived(person)) {
    return { kind: 'birthday', title: 'Birthday', detail: birthdayText };
  }
  const nextDate = getNextYearlyDate(birthday, today);
  const birthYear = getBirthYear(birthday);
  const prefix = birthYear === undefined ? 'Next' : `Turns ${getYear(nextDate) - birthYear}`;
  return {
    kind: 'birthday',
    title: `Born ${birthdayText}`,
    detail: formatCountdown(prefix, nextDate, formatter, today),
  };
}

function describeKeepInTouch(person: Person, dueDate: CalendarDate | undefined, today: CalendarDate): PersonFact {
  const kind = 'keepInTouch';
  if (person.meetupIntervalDays === undefined) {
    return { kind, title: 'Keep in touch', detail: 'Get a nudge when it’s been a while' };
  }
  const title = `Meet ${formatMeetupInterval(person.meetupIntervalDays)}`;
  if (dueDate === undefined) {
    return { kind, title, detail: person.alertsEnabled ? 'You have a plan together' : 'Paused while alerts are off' };
  }
  const dayOffset = countDaysBetween(today, dueDate);
  return { kind, title, detail: dayOffset > 0 ? `Due ${formatDayOffset(dayOffset)}` : 'It’s time to catch up' };
}

/** Returns "Next on Mar 14, 2027 · in 64 days", where `prefix` is "Next". */
function formatCountdown(prefix: string, date: CalendarDate, formatter: DateFormatter, today: CalendarDate): string {
  const dateText = formatter.formatDateWithYear(date, 'monthDay');
  return joinDetails(`${prefix} on ${dateText}`, formatDayOffset(countDaysBetween(today, date)));
}
