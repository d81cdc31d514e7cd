import { useDependencies } from '../contexts/DependenciesContext';
import { mergePeople } from '../services/people';
import { playSuccessHaptic } from '../theme/haptics';
import type { Person } from '../types/entities';
import { useAsyncAction } from './useAsyncAction';
import { hasRouteParam, useUpdateStack, type StackRoute } from './useUpdateStack';

/**
 * Returns a function that asks, merges `source` into `target`, closes the current screen and points the screens
 * of `source` at `target`. Also returns whether it is running.
 */
export function usePersonMerge(): [(target: Person, source: Person) => void, boolean] {
  const dependencies = useDependencies();
  const updateStack = useUpdateStack();

  return useAsyncAction('Couldn’t merge these people', async (target: Person, source: Person) => {
    const isConfirmed = await dependencies.dialogs.requestConfirmation({
      title: `Merge into ${target.name}?`,
      message: 'The two become one person. This can’t be undone.',
      confirmLabel: 'Merge',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) {
      await mergePeople(dependencies, target.id, source.id);
      playSuccessHaptic();
      const redirectRoute = (route: StackRoute): StackRoute =>
        hasRouteParam(route, 'personId', source.id) ? { ...route, params: { personId: target.id } } : route;
      updateStack((routes) => routes.filter(({ name }) => name !== 'PersonMerge').map(redirectRoute));
    }
  });
}
