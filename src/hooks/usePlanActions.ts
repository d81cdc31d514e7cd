import { useNavigation } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';
import { cancelAfterConfirmation, deleteAfterConfirmation, markPlanHappened } from '../services/plans';
import { playSuccessHaptic } from '../theme/haptics';
import type { Plan } from '../types/entities';
import type { Navigation } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';

interface PlanActions {
  markHappened: (plan: Plan) => void;
  cancelPlan: (plan: Plan) => void;
  deletePlan: (plan: Plan) => void;
  isDeleting: boolean;
}

export function usePlanActions(): PlanActions {
  const dependencies = useDependencies();
  const navigation = useNavigation<Navigation>();

  const [markHappened] = useAsyncAction('Couldn’t save this moment', async (plan: Plan) => {
    const momentId = await markPlanHappened(dependencies, plan);
    if (momentId) {
      playSuccessHaptic();
      navigation.navigate('MomentEdit', { momentId });
    }
  });

  const [cancelPlan] = useAsyncAction('Couldn’t update this plan', (plan: Plan) =>
    cancelAfterConfirmation(dependencies, plan),
  );

  const [deletePlan, isDeleting] = useAsyncAction('Couldn’t delete this plan', async (plan: Plan) => {
    if (await deleteAfterConfirmation(dependencies, 'plan', plan.id)) {
      navigation.goBack();
    }
  });

  return { markHappened, cancelPlan, deletePlan, isDeleting };
}
