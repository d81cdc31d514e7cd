import { convertDraftToPlan, convertDraftToReminder, type PlanDraft, type PlanKind } from '../domain/plan/planDraft';
import { cancelPlan, completePlan } from '../domain/plan/plans';
import { filterKnownIds, findById, removeRecord, upsertRecord } from '../domain/records';
import { hasStarted } from '../domain/time/timestamps';
import type { ConfirmationRequest } from '../types/adapters/system';
import { planSchema, reminderSchema, type Plan } from '../types/entities';
import type { Dependencies } from './dependencies';

const CANCEL_CONFIRMATION: ConfirmationRequest = {
  title: 'Cancel this plan?',
  message: 'It stays on its day, so you can reschedule it.',
  confirmLabel: 'Cancel plan',
  cancelLabel: 'Keep',
  isDestructive: true,
};

const SKIP_CONFIRMATION: ConfirmationRequest = {
  title: 'Skip this one?',
  message: 'The plan moves to the following year.',
  confirmLabel: 'Skip',
  cancelLabel: 'Keep',
};

/** Saving a cancelled plan schedules it again. */
export function savePlanDraft({ journalStore }: Dependencies, draft: PlanDraft): Promise<void> {
  return journalStore.commitChanges((journal) => {
    const personIds = filterKnownIds(journal.people, draft.personIds);
    if (draft.kind === 'reminder') {
      const reminder = reminderSchema.parse(convertDraftToReminder({ ...draft, personIds }));
      return { ...journal, reminders: upsertRecord(journal.reminders, reminder) };
    }
    const plan = planSchema.parse({
      ...findById(journal.plans, draft.id),
      ...convertDraftToPlan({ ...draft, personIds }),
    });
    return { ...journal, plans: upsertRecord(journal.plans, plan) };
  });
}

/** Returns the id of the plan's moment. A repeated call for the same occurrence adds no second moment. */
export async function markPlanHappened(
  { journalStore, system }: Dependencies,
  plan: Plan,
): Promise<string | undefined> {
  const momentId = system.createId();
  await journalStore.commitChanges((journal) => completePlan(journal, plan, momentId, new Date()));
  return findById(journalStore.getState().journal.plans, plan.id)?.momentId;
}

/** Asks first, unless the plan has started: cancelling is then the answer to "Did this happen?". */
export async function cancelPlanAfterConfirmation({ journalStore, dialogs }: Dependencies, plan: Plan): Promise<void> {
  const confirmation = plan.repeatYearly ? SKIP_CONFIRMATION : CANCEL_CONFIRMATION;
  if (hasStarted(plan, new Date()) || (await dialogs.requestConfirmation(confirmation))) {
    await journalStore.commitChanges((journal) => cancelPlan(journal, plan, new Date()));
  }
}

/** Asks first, and returns whether the plan or reminder was deleted. */
export async function deletePlanAfterConfirmation(
  { journalStore, dialogs }: Dependencies,
  kind: PlanKind,
  id: string,
): Promise<boolean> {
  const isConfirmed = await dialogs.requestConfirmation({
    title: `Delete this ${kind}?`,
    message: 'Its alert goes with it. Your moments stay as they are.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
  if (isConfirmed) {
    await journalStore.commitChanges((journal) =>
      kind === 'plan'
        ? { ...journal, plans: removeRecord(journal.plans, id) }
        : { ...journal, reminders: removeRecord(journal.reminders, id) },
    );
  }
  return isConfirmed;
}
