import { addHours, startOfHour } from 'date-fns';

import { planSchema, reminderSchema, type AlertOffsetMin, type Plan, type Reminder } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { CalendarDate, ClockTime, Timestamp } from '../../types/time';
import { getFieldErrors } from '../fieldErrors';
import { findById } from '../records';
import { addCalendarDays, toCalendarDate } from '../time/calendar';
import { getCalendarDate, getClockTime, toLocalInstant, toTimestamp } from '../time/timestamps';

export type PlanKind = 'plan' | 'reminder';

/** The values of the form that serves both plans and reminders. */
export interface PlanDraft {
  kind: PlanKind;
  /** Assigned when the form opens, so saving a draft twice stores one record. */
  id: string;
  title: string;
  date: CalendarDate;
  time: ClockTime;
  /** The `startAt` of the plan being edited. */
  savedStartAt?: Timestamp;
  /** The `firstStartAt` of the plan being edited. */
  firstStartAt?: Timestamp;
  /** A reminder takes only the last. */
  personIds: string[];
  alertOffsetMin: AlertOffsetMin;
  repeatYearly: boolean;
  /** Applies only to a reminder. */
  enabled: boolean;
}

interface DraftOptions {
  kind: PlanKind;
  title?: string;
  personId?: string;
  date?: CalendarDate;
}

const DEFAULT_TIMES: Record<PlanKind, ClockTime> = { plan: '19:00', reminder: '09:00' };

/** A draft for today starts no earlier than the next full hour, so that its alert time is in the future. */
export function createPlanDraft(id: string, options: DraftOptions, now: Date): PlanDraft {
  const nextHour = toTimestamp(startOfHour(addHours(now, 1)));
  const { kind, personId } = options;
  const date = options.date ?? (kind === 'plan' ? getCalendarDate(nextHour) : addCalendarDays(toCalendarDate(now), 1));
  const startsNextHour = date === getCalendarDate(nextHour) && DEFAULT_TIMES[kind] <= getClockTime(nextHour);
  return {
    kind,
    id,
    title: options.title ?? '',
    date,
    time: startsNextHour ? getClockTime(nextHour) : DEFAULT_TIMES[kind],
    personIds: personId ? [personId] : [],
    alertOffsetMin: kind === 'plan' && !startsNextHour ? 60 : 0,
    repeatYearly: false,
    enabled: true,
  };
}

/** Returns the draft of the stored plan or reminder `id`. */
export function findPlanDraft(journal: Journal, kind: PlanKind, id: string | undefined): PlanDraft | undefined {
  if (kind === 'reminder') {
    const reminder = findById(journal.reminders, id);
    return reminder && { ...reminder, kind, personIds: reminder.personId ? [reminder.personId] : [] };
  }
  const plan = findById(journal.plans, id);
  if (!plan) {
    return undefined;
  }
  const { startAt } = plan;
  return {
    ...plan,
    kind,
    date: getCalendarDate(startAt),
    time: getClockTime(startAt),
    savedStartAt: startAt,
    enabled: true,
  };
}

/** An unchanged date and time keep their UTC offset. Changed ones are in the device's time zone. */
export function convertDraftToPlan(draft: PlanDraft): Plan {
  const { id, title, date, time, savedStartAt, personIds, alertOffsetMin, repeatYearly } = draft;
  const startAt = savedStartAt?.startsWith(`${date}T${time}`) ? savedStartAt : toTimestamp(toLocalInstant(date, time));
  const firstStartAt = getFirstStartAt(draft);
  return { id, title, startAt, firstStartAt, personIds, alertOffsetMin, repeatYearly, state: 'scheduled' };
}

/** A changed date starts a new recurrence. A changed time keeps the day, which can be 29 February. */
function getFirstStartAt({ date, time, savedStartAt, firstStartAt }: PlanDraft): Timestamp | undefined {
  if (firstStartAt === undefined || !savedStartAt?.startsWith(date)) {
    return undefined;
  }
  return getClockTime(savedStartAt) === time
    ? firstStartAt
    : toTimestamp(toLocalInstant(getCalendarDate(firstStartAt), time));
}

export function convertDraftToReminder(draft: PlanDraft): Reminder {
  const { id, title, date, time, personIds, alertOffsetMin, repeatYearly, enabled } = draft;
  return { id, personId: personIds.at(-1), title, date, time, alertOffsetMin, repeatYearly, enabled };
}

/** A reminder is about at most one person: the last of `personIds`. */
export function limitPersonIds(kind: PlanKind, personIds: string[]): string[] {
  return kind === 'reminder' ? personIds.slice(-1) : personIds;
}

export function validatePlanDraft(draft: PlanDraft): Record<string, string> {
  return draft.kind === 'plan'
    ? getFieldErrors(planSchema, convertDraftToPlan(draft))
    : getFieldErrors(reminderSchema, convertDraftToReminder(draft));
}
