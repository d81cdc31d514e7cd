import { useNavigation } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';
import { hasStarted } from '../domain/time/timestamps';
import { cancelPlanAfterConfirmation, deletePlanAfterConfirmation, markPlanHappened } from '../services/plans';
import { playSuccessHaptic } from '../theme/haptics';
import type { ConfirmationRequest } from '../types/adapters/system';
import type { Plan } from '../types/entities';
import type { Navigation } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';
import { hasRouteParam, useUpdateStack } from './useUpdateStack';

const EARLY_COMPLETION_CONFIRMATION: ConfirmationRequest = {
  title: 'Did it happen already?',
  message: 'This plan is still ahead. It becomes a moment, and you can correct its date next.',
  confirmLabel: 'Mark happened',
  cancelLabel: 'Not yet',
};

interface PlanActions {
  markHappened: (plan: Plan) => void;
  cancelPlan: (plan: Plan) => void;
  deletePlan: (plan: Plan) => void;
  isDeleting: boolean;
}

export function usePlanActions(): PlanActions {
  const dependencies = useDependencies();
  const navigation = useNavigation<Navigation>();
  const updateStack = useUpdateStack();

  const [markHappened] = useAsyncAction('Couldn’t save this moment', async (plan: Plan) => {
    const isConfirmed =
      hasStarted(plan, new Date()) || (await dependencies.dialogs.requestConfirmation(EARLY_COMPLETION_CONFIRMATION));
    if (!isConfirmed) {
      return;
    }
    const momentId = await markPlanHappened(dependencies, plan);
    if (momentId) {
      playSuccessHaptic();
      navigation.navigate('MomentEdit', { momentId, isFromPlan: true });
    }
  });

  const [cancelPlan] = useAsyncAction('Couldn’t update this plan', (plan: Plan) =>
    cancelPlanAfterConfirmation(dependencies, plan),
  );

  const [deletePlan, isDeleting] = useAsyncAction('Couldn’t delete this plan', async (plan: Plan) => {
    if (await deletePlanAfterConfirmation(dependencies, 'plan', plan.id)) {
      updateStack((routes) => routes.filter((route) => !hasRouteParam(route, 'planId', plan.id)));
    }
  });

  return { markHappened, cancelPlan, deletePlan, isDeleting };
}
