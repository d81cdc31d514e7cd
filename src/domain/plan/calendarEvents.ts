import type { CalendarEvent, PersonEvent } from '../../types/calendarEvent';
import type { Person, Plan, Reminder } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { allowsPrompts } from '../person/people';
import { findById, findByIds } from '../records';
import { addCalendarDays, getNextYearlyDate, toCalendarDate } from '../time/calendar';
import { getCalendarDate } from '../time/timestamps';
import { listPersonEvents } from './personEvents';
import { compareByStartTime, hasOnlyArchivedPeople, listScheduledPlans } from './plans';

/** How far ahead the Timeline lists birthdays and anniversaries. Plans and reminders have no such limit. */
const PERSON_EVENT_HORIZON_DAYS = 60;

/** Returns the unanswered plans, then the upcoming plans, then reminders, birthdays and anniversaries by date. */
export function listUpcomingEvents(journal: Journal, now: Date): CalendarEvent[] {
  const today = toCalendarDate(now);
  const horizonDate = addCalendarDays(today, PERSON_EVENT_HORIZON_DAYS);
  const plans = listScheduledPlans(journal.plans).filter((plan) => !hasOnlyArchivedPeople(journal.people, plan));
  const reminderEvents = listReminderEvents(listUnmutedReminders(journal), today);
  const personEvents = listPersonEvents(journal, today, now).filter(
    (event) => event.date <= horizonDate && isPersonEventListed(event, today),
  );
  return [...plans.map(toPlanEvent), ...[...reminderEvents, ...personEvents].sort(compareByDate)];
}

/** Returns plans, then reminders. A muted person's are included, so that they stay editable. */
export function listEventsWithPerson(journal: Journal, personId: string, now: Date): CalendarEvent[] {
  const today = toCalendarDate(now);
  const plans = listScheduledPlans(journal.plans).filter((plan) => plan.personIds.includes(personId));
  const reminders = journal.reminders.filter((reminder) => reminder.personId === personId);
  return [...plans.map(toPlanEvent), ...listReminderEvents(reminders, today).sort(compareByDate)];
}

/** Includes cancelled plans. Omits done plans, which the day shows as moments. */
export function listEventsOnDate(journal: Journal, date: CalendarDate, now: Date): CalendarEvent[] {
  const today = toCalendarDate(now);
  const plans = journal.plans
    .filter((plan) => plan.state !== 'done' && plan.startAt.startsWith(date))
    .sort(compareByStartTime);
  return [
    ...plans.map(toPlanEvent),
    ...listReminderEvents(listUnmutedReminders(journal), date).filter((event) => event.date === date),
    ...listPersonEvents(journal, date, now).filter((event) => event.date === date && isPersonEventListed(event, today)),
  ];
}

/** Whether the reminder is about a person who allows no prompts. */
export function isReminderMuted(people: readonly Person[], reminder: Reminder): boolean {
  const person = findById(people, reminder.personId);
  return person !== undefined && !allowsPrompts(person);
}

export function compareByDate(first: CalendarEvent, second: CalendarEvent): number {
  if (first.date === second.date) {
    return 0;
  }
  return first.date < second.date ? -1 : 1;
}

/** Returns the id of the plan, reminder or person that `event` is derived from. */
export function getEventSourceId(event: CalendarEvent): string {
  switch (event.kind) {
    case 'plan':
      return event.plan.id;
    case 'reminder':
      return event.reminder.id;
    default:
      return event.person.id;
  }
}

export function listEventPeople(people: readonly Person[], event: CalendarEvent): Person[] {
  switch (event.kind) {
    case 'plan':
      return findByIds(people, event.plan.personIds);
    case 'reminder':
      return findByIds(people, event.reminder.personId ? [event.reminder.personId] : []);
    default:
      return [event.person];
  }
}

function toPlanEvent(plan: Plan): CalendarEvent {
  return { kind: 'plan', date: getCalendarDate(plan.startAt), plan };
}

function listUnmutedReminders({ reminders, people }: Journal): Reminder[] {
  return reminders.filter((reminder) => !isReminderMuted(people, reminder));
}

/** Returns the first occurrence on or after `fromDate` of each reminder that has one. */
function listReminderEvents(reminders: readonly Reminder[], fromDate: CalendarDate): CalendarEvent[] {
  return reminders
    .filter((reminder) => reminder.date >= fromDate || reminder.repeatYearly)
    .map((reminder) => ({
      kind: 'reminder',
      date: reminder.date >= fromDate ? reminder.date : getNextYearlyDate(reminder.date, fromDate),
      reminder,
    }));
}

/** The first anniversary has an alert in advance, but appears in lists only once the year has passed. */
function isPersonEventListed(event: PersonEvent, today: CalendarDate): boolean {
  return event.kind === 'birthday' || event.years !== 1 || event.date <= today;
}
