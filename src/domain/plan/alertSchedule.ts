import type { ScheduledAlert } from '../../types/adapters/notifications';
import type { PersonEvent } from '../../types/calendarEvent';
import type { AlertOffsetMin, Person, Plan, Reminder } from '../../types/entities';
import type { Journal } from '../../types/journal';
import { getMeetupDueDate } from '../person/keepInTouch';
import { isArchived } from '../person/people';
import { formatPeople, getDistinctName, getShortName } from '../person/personNames';
import { findById, findByIds } from '../records';
import { addCalendarDays, toCalendarDate } from '../time/calendar';
import { toLocalInstant } from '../time/timestamps';
import { formatCount, joinDetails } from '../wording';
import { getPlanAlertTime, getReminderAlertTime } from './alertTimes';
import { compareByDate, isReminderMuted } from './calendarEvents';
import { formatEventTitle } from './eventWording';
import { listPersonEvents } from './personEvents';
import { hasOnlyArchivedPeople, listScheduledPlans } from './plans';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_ALERT_COUNT = 60;

/** The local time of the alerts for birthdays, anniversaries and overdue meetups. */
const ALL_DAY_ALERT_TIME = '09:00';

const PLAN_LEAD_TEXTS: Record<AlertOffsetMin, string> = {
  0: 'Starting now',
  60: 'In 1 hour',
  1440: 'This time tomorrow',
};
const REMINDER_LEAD_TEXTS: Record<AlertOffsetMin, string> = { 0: 'Today', 60: 'In 1 hour', 1440: 'Tomorrow' };

/** Returns the nearest alerts after `now`, earliest first. They hold titles and names, never notes. */
export function buildAlertSchedule(journal: Journal, now: Date): ScheduledAlert[] {
  const { people, plans, reminders, settings } = journal;
  return [
    ...(settings.meetupAlerts ? listScheduledPlans(plans).map((plan) => buildPlanAlert(people, plan, now)) : []),
    ...(settings.meetupAlerts ? people.map((person) => buildOverdueAlert(journal, person, now)) : []),
    ...reminders.map((reminder) => buildReminderAlert(people, reminder, now)),
    ...(settings.anniversaryAlerts
      ? listNearestPersonEvents(journal, now).map((event) => buildPersonEventAlert(people, event))
      : []),
  ]
    .filter((alert) => alert !== undefined)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_PENDING_ALERT_COUNT);
}

/** Whether `alerts` holds one that `previousJournal` did not call for. */
export function hasAddedAlert(previousJournal: Journal, alerts: readonly ScheduledAlert[], now: Date): boolean {
  const previousAlerts = buildAlertSchedule(previousJournal, now);
  return alerts.some((alert) => !findById(previousAlerts, alert.id));
}

function buildAlert(key: string, fireTime: Date, content: Omit<ScheduledAlert, 'id' | 'fireAtMs'>): ScheduledAlert {
  return { id: `${key}:${fireTime.getTime()}`, fireAtMs: fireTime.getTime(), ...content };
}

function buildPlanAlert(people: readonly Person[], plan: Plan, now: Date): ScheduledAlert | undefined {
  const fireTime = getPlanAlertTime(plan, now);
  if (!fireTime || hasOnlyArchivedPeople(people, plan)) {
    return undefined;
  }
  const names = formatPeople(findByIds(people, plan.personIds).filter((person) => !isArchived(person)));
  const leadText = PLAN_LEAD_TEXTS[plan.alertOffsetMin];
  return buildAlert(`plan:${plan.id}`, fireTime, {
    category: 'meetup',
    title: plan.title,
    body: names ? `${leadText}, with ${names}` : leadText,
    target: { kind: 'plan', id: plan.id },
  });
}

function buildReminderAlert(people: readonly Person[], reminder: Reminder, now: Date): ScheduledAlert | undefined {
  const fireTime = getReminderAlertTime(reminder, now);
  if (!fireTime || !reminder.enabled || isReminderMuted(people, reminder)) {
    return undefined;
  }
  const person = findById(people, reminder.personId);
  return buildAlert(`reminder:${reminder.id}`, fireTime, {
    category: 'reminder',
    title: reminder.title,
    body: joinDetails(REMINDER_LEAD_TEXTS[reminder.alertOffsetMin], person && getDistinctName(person, people)),
    target: { kind: 'reminder', id: reminder.id },
  });
}

/** Fires once, on the due date. A person who stays overdue gets no further alert. */
function buildOverdueAlert(journal: Journal, person: Person, now: Date): ScheduledAlert | undefined {
  const dueDate = getMeetupDueDate(journal, person, now);
  const fireTime = dueDate && toLocalInstant(dueDate, ALL_DAY_ALERT_TIME);
  if (!fireTime || fireTime <= now) {
    return undefined;
  }
  return buildAlert(`overdue:${person.id}`, fireTime, {
    category: 'meetup',
    title: `Time to see ${getDistinctName(person, journal.people)}?`,
    body: 'It’s been a while. Plan something together.',
    target: { kind: 'person', id: person.id },
  });
}

/** Applies the limit before any text is built, since a large journal has thousands of these events. */
function listNearestPersonEvents(journal: Journal, now: Date): PersonEvent[] {
  const today = toCalendarDate(now);
  const fromDate = toLocalInstant(today, ALL_DAY_ALERT_TIME) > now ? today : addCalendarDays(today, 1);
  return listPersonEvents(journal, fromDate, now)
    .filter((event) => event.kind === 'anniversary' || event.person.birthdayAlertEnabled)
    .sort(compareByDate)
    .slice(0, MAX_PENDING_ALERT_COUNT);
}

function buildPersonEventAlert(people: readonly Person[], event: PersonEvent): ScheduledAlert {
  return buildAlert(`${event.kind}:${event.person.id}`, toLocalInstant(event.date, ALL_DAY_ALERT_TIME), {
    category: 'anniversary',
    title: formatEventTitle(event, people),
    body: formatPersonEventBody(event),
    target: { kind: 'person', id: event.person.id },
  });
}

function formatPersonEventBody({ kind, person, years }: PersonEvent): string {
  if (years === undefined) {
    return 'It’s today. A good day to say hello.';
  }
  return kind === 'birthday'
    ? `${getShortName(person)} turns ${years} today.`
    : `Your first moment together was ${formatCount(years, 'year')} ago today.`;
}
