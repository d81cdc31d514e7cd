import { planSchema, type Moment, type Person, type Plan } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { Timestamp } from '../../types/time';
import { memoizeByReference } from '../memoize';
import { upsertMoment } from '../moment/momentUpdates';
import { isArchived } from '../person/people';
import { findById, findByIds, upsertRecord } from '../records';
import { addCalendarDays, getNextYearlyDate, toCalendarDate } from '../time/calendar';
import { getCalendarDate, getClockTime, hasStarted, moveTimestamp, toTimestamp } from '../time/timestamps';

export type PlanStatus = 'upcoming' | 'unanswered' | 'done' | 'cancelled';

/** Identifies one occurrence of a plan. A yearly plan keeps its `id` and changes its `startAt`. */
type PlanOccurrence = Pick<Plan, 'id' | 'startAt'>;

export function getPlanStatus(plan: Plan, now: Date): PlanStatus {
  if (plan.state !== 'scheduled') {
    return plan.state;
  }
  return hasStarted(plan, now) ? 'unanswered' : 'upcoming';
}

/** A completed yearly plan is upcoming again at once, where a second tap would complete next year's too. */
export function canCompletePlan(plan: Plan, now: Date): boolean {
  const status = getPlanStatus(plan, now);
  return status === 'unanswered' || (status === 'upcoming' && !plan.repeatYearly);
}

export function compareByStartTime(first: Plan, second: Plan): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** Returns the scheduled plans, earliest first, so the unanswered ones precede the upcoming ones. */
export const listScheduledPlans = memoizeByReference((plans: readonly Plan[]): readonly Plan[] =>
  plans.filter((plan) => plan.state === 'scheduled').sort(compareByStartTime),
);

/** Such a plan has no alert and is left off the Timeline. */
export function hasOnlyArchivedPeople(people: readonly Person[], plan: Plan): boolean {
  return plan.personIds.length > 0 && findByIds(people, plan.personIds).every(isArchived);
}

/** Adds the moment `momentId` for `occurrence` and closes it. Returns `journal` when it is already closed. */
export function completePlan(journal: Journal, occurrence: PlanOccurrence, momentId: string, now: Date): Journal {
  const plan = findScheduledPlan(journal, occurrence);
  if (!plan) {
    return journal;
  }
  const moment: Moment = {
    id: momentId,
    type: 'other',
    startAt: plan.startAt,
    note: plan.title,
    personIds: plan.personIds,
    photoIds: [],
    createdAt: toTimestamp(now),
    updatedAt: toTimestamp(now),
  };
  const plans = upsertRecord(journal.plans, { ...closeOccurrence(plan, 'done', now), momentId });
  return upsertMoment({ ...journal, plans }, moment, []);
}

/** Closes `occurrence` without a moment. Returns `journal` when it is already closed. */
export function cancelPlan(journal: Journal, occurrence: PlanOccurrence, now: Date): Journal {
  const plan = findScheduledPlan(journal, occurrence);
  return plan ? { ...journal, plans: upsertRecord(journal.plans, closeOccurrence(plan, 'cancelled', now)) } : journal;
}

function findScheduledPlan(journal: Journal, { id, startAt }: PlanOccurrence): Plan | undefined {
  const plan = findById(journal.plans, id);
  return plan?.state === 'scheduled' && plan.startAt === startAt ? plan : undefined;
}

/** A yearly plan stays scheduled and moves to its next occurrence. */
function closeOccurrence(plan: Plan, state: 'done' | 'cancelled', now: Date): Plan {
  if (!plan.repeatYearly) {
    return { ...plan, state };
  }
  return planSchema.parse({
    ...plan,
    startAt: getNextStartAt(plan, now),
    firstStartAt: plan.firstStartAt ?? plan.startAt,
  });
}

/** Returns the first yearly recurrence that is later than `startAt` and not before today. */
function getNextStartAt({ startAt, firstStartAt = startAt }: Plan, now: Date): Timestamp {
  const followingDate = addCalendarDays(getCalendarDate(startAt), 1);
  const today = toCalendarDate(now);
  const nextDate = getNextYearlyDate(getCalendarDate(firstStartAt), followingDate > today ? followingDate : today);
  return moveTimestamp(firstStartAt, nextDate, getClockTime(firstStartAt));
}
