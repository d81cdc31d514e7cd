import type { Plan, Reminder } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { DateFormatter } from '../time/dateFormatter';
import { getCalendarDate, getClockTime, toTimestamp } from '../time/timestamps';
import { getPlanAlertTime, getReminderAlertTime } from './alertTimes';
import { isReminderMuted } from './calendarEvents';
import { formatEventDate } from './eventWording';
import { hasOnlyArchivedPeople } from './plans';

/** Says when an alert will arrive, or why it will not. */
export interface AlertSummary {
  isScheduled: boolean;
  text: string;
}

export function summarizePlanAlert(journal: Journal, plan: Plan, formatter: DateFormatter, now: Date): AlertSummary {
  if (!journal.settings.meetupAlerts) {
    return { isScheduled: false, text: 'Meetup alerts are off in Profile, so you won’t get one.' };
  }
  if (hasOnlyArchivedPeople(journal.people, plan)) {
    return { isScheduled: false, text: 'Everyone in this plan is archived, so you won’t get an alert.' };
  }
  const hasPassed = getPlanAlertTime({ ...plan, repeatYearly: false }, now) === undefined;
  return summarizeAlertTime(getPlanAlertTime(plan, now), hasPassed, formatter, now);
}

/** Describes the alert that `reminder` has while `enabled` is true. */
export function summarizeReminderAlert(
  journal: Journal,
  reminder: Reminder,
  formatter: DateFormatter,
  now: Date,
): AlertSummary {
  if (isReminderMuted(journal.people, reminder)) {
    return { isScheduled: false, text: 'Alerts about this person are off, so you won’t get one.' };
  }
  const hasPassed = getReminderAlertTime({ ...reminder, repeatYearly: false }, now) === undefined;
  return summarizeAlertTime(getReminderAlertTime(reminder, now), hasPassed, formatter, now);
}

/** `hasPassed` refers to the date as entered. `nextAlertTime` can belong to a later year. */
function summarizeAlertTime(
  nextAlertTime: Date | undefined,
  hasPassed: boolean,
  formatter: DateFormatter,
  now: Date,
): AlertSummary {
  if (!nextAlertTime) {
    return { isScheduled: false, text: 'The alert time has already passed.' };
  }
  const timestamp = toTimestamp(nextAlertTime);
  const dateText = formatEventDate(getCalendarDate(timestamp), formatter, now);
  const text = `Next alert: ${dateText} at ${formatter.formatTime(getClockTime(timestamp))}`;
  return { isScheduled: true, text: hasPassed ? `The alert time has already passed. ${text}` : text };
}
