import { useFormik } from 'formik';
import { useState } from 'react';

import { useNow } from '../contexts/ClockContext';
import { useDependencies } from '../contexts/DependenciesContext';
import { useLocale } from '../contexts/LocaleContext';
import { summarizePlanAlert, summarizeReminderAlert, type AlertSummary } from '../domain/plan/alertWording';
import {
  convertDraftToPlan,
  convertDraftToReminder,
  createPlanDraft,
  findPlanDraft,
  validatePlanDraft,
  type PlanDraft,
} from '../domain/plan/planDraft';
import { deletePlanAfterConfirmation, savePlanDraft } from '../services/plans';
import { playSuccessHaptic } from '../theme/haptics';
import type { RouteParams } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useJournal } from './useJournal';
import { useSaveToasts } from './useSaveToasts';

interface PlanForm {
  draft: PlanDraft;
  isNew: boolean;
  isSaving: boolean;
  titleError: string | undefined;
  alertSummary: AlertSummary;
  updateDraft: (changes: Partial<PlanDraft>) => void;
  submitDraft: () => void;
  requestDeletion: () => void;
}

/** The state of the plan and reminder form. It closes the screen after a save or a deletion. */
export function usePlanForm(params: RouteParams['PlanEdit']): PlanForm {
  const dependencies = useDependencies();
  const closeScreen = useCloseScreen();
  const { showPlanToast } = useSaveToasts();
  const journal = useJournal();
  const locale = useLocale();
  const now = useNow();
  const [initialDraft] = useState(
    () =>
      findPlanDraft(journal, params.kind, params.id) ?? createPlanDraft(dependencies.system.createId(), params, now),
  );
  const isNew = initialDraft.id !== params.id;

  const formik = useFormik({ initialValues: initialDraft, validate: validatePlanDraft, onSubmit: saveDraft });
  const draft = formik.values;
  const allowExit = useDiscardGuard(formik.dirty);

  function closeForm(): void {
    allowExit();
    closeScreen();
  }

  async function saveDraft(validDraft: PlanDraft): Promise<void> {
    await savePlanDraft(dependencies, validDraft);
    playSuccessHaptic();
    if (isNew) {
      showPlanToast(validDraft);
    }
    closeForm();
  }

  const [submitDraft, isSaving] = useAsyncAction(`Couldn’t save this ${draft.kind}`, formik.submitForm);

  const [requestDeletion] = useAsyncAction(`Couldn’t delete this ${draft.kind}`, async () => {
    if (await deletePlanAfterConfirmation(dependencies, draft.kind, draft.id)) {
      closeForm();
    }
  });

  return {
    draft,
    isNew,
    isSaving,
    titleError: formik.submitCount > 0 ? formik.errors.title : undefined,
    alertSummary:
      draft.kind === 'plan'
        ? summarizePlanAlert(journal, convertDraftToPlan(draft), locale, now)
        : summarizeReminderAlert(journal, convertDraftToReminder(draft), locale, now),
    // Formik resolves an updater against the values of the latest render, which an async caller may not have.
    updateDraft: (changes) => formik.setValues((values) => ({ ...values, ...changes })),
    submitDraft,
    requestDeletion,
  };
}
