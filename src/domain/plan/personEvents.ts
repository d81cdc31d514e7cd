import type { PersonEvent } from '../../types/calendarEvent';
import type { Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { Birthday, CalendarDate } from '../../types/time';
import { indexFirstStartAts } from '../moment/momentQueries';
import { allowsPrompts } from '../person/people';
import { getDateInYear, getNextYearlyDate, getYear } from '../time/calendar';
import { getCalendarDate, hasStarted } from '../time/timestamps';

/** Returns the first birthday and anniversary on or after `fromDate` of each person who allows prompts, unsorted. */
export function listPersonEvents(
  { months, people }: Pick<Journal, 'months' | 'people'>,
  fromDate: CalendarDate,
  now: Date,
): PersonEvent[] {
  const firstStartAts = indexFirstStartAts(months);
  const events: PersonEvent[] = [];
  for (const person of people.filter(allowsPrompts)) {
    if (person.birthday) {
      events.push(buildNextEvent('birthday', person, person.birthday, fromDate));
    }
    const startAt = firstStartAts.get(person.id);
    if (startAt && hasStarted({ startAt }, now)) {
      events.push(buildNextEvent('anniversary', person, getCalendarDate(startAt), fromDate));
    }
  }
  return events;
}

function buildNextEvent(
  kind: PersonEvent['kind'],
  person: Person,
  originDate: CalendarDate | Birthday,
  fromDate: CalendarDate,
): PersonEvent {
  const date = getNextYearlyDate(originDate, fromDate);
  if (originDate.startsWith('--')) {
    return { kind, person, date, years: undefined };
  }
  const originYear = getYear(originDate);
  const years = getYear(date) - originYear;
  return years >= 1
    ? { kind, person, date, years }
    : { kind, person, date: getDateInYear(originDate, originYear + 1), years: 1 };
}
