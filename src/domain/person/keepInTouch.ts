import type { Person } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { listMomentsWithPerson } from '../moment/momentQueries';
import { listScheduledPlans } from '../plan/plans';
import { addCalendarDays, countDaysBetween, toCalendarDate } from '../time/calendar';
import { getCalendarDate } from '../time/timestamps';
import { allowsPrompts } from './people';
import { findLastMeetup } from './relationship';

/**
 * Returns the day `meetupIntervalDays` after the last meetup, or after `createdAt` when there has been none.
 * Returns `undefined` when `person` has no interval, allows no prompts or is in a scheduled plan.
 */
export function getMeetupDueDate(journal: Journal, person: Person, now: Date): CalendarDate | undefined {
  const intervalDays = person.meetupIntervalDays;
  if (intervalDays === undefined || !allowsPrompts(person) || hasPlan(journal, person.id, intervalDays, now)) {
    return undefined;
  }
  const lastMeetup = findLastMeetup(listMomentsWithPerson(journal.months, person.id), now);
  return addCalendarDays(getCalendarDate(lastMeetup?.startAt ?? person.createdAt), intervalDays);
}

/** Returns the people whose due date is today or earlier, most overdue first. */
export function listOverduePeople(journal: Journal, now: Date): Person[] {
  const today = toCalendarDate(now);
  return journal.people
    .flatMap((person) => {
      const dueDate = getMeetupDueDate(journal, person, now);
      return dueDate !== undefined && dueDate <= today ? [{ person, dueAtMs: Date.parse(dueDate) }] : [];
    })
    .sort((first, second) => first.dueAtMs - second.dueAtMs)
    .map(({ person }) => person);
}

/** A yearly plan is always scheduled, so it counts only when it is at most `intervalDays` away. */
function hasPlan(journal: Journal, personId: string, intervalDays: number, now: Date): boolean {
  return listScheduledPlans(journal.plans).some(
    (plan) =>
      plan.personIds.includes(personId) &&
      (!plan.repeatYearly || countDaysBetween(toCalendarDate(now), getCalendarDate(plan.startAt)) <= intervalDays),
  );
}
