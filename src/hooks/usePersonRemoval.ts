import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';

import { useDependencies } from '../contexts/DependenciesContext';
import { deletePerson, mergePeople } from '../services/people';
import { playSuccessHaptic } from '../theme/haptics';
import type { Person } from '../types/entities';
import type { Navigation } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';

type StackRoute = NavigationState['routes'][number];

/** Returns a function that asks, deletes the person, calls `onDeleted`, and closes each of their screens. */
export function usePersonDeletion({ id, name }: Pick<Person, 'id' | 'name'>, onDeleted: () => void): () => void {
  const dependencies = useDependencies();
  const navigation = useNavigation<Navigation>();

  const [requestDeletion] = useAsyncAction('Couldn’t delete this person', async () => {
    const isConfirmed = await dependencies.dialogs.requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Your moments and plans stay, without them. Your notes and date reminders about them go for good.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePerson(dependencies, id);
      onDeleted();
      updateStack(navigation, (routes) => routes.filter((route) => !isPersonRoute(route, id)));
    }
  });

  return requestDeletion;
}

/**
 * Returns a function that asks, merges `source` into `target`, closes the current screen and points the screens
 * of `source` at `target`. Also returns whether it is running.
 */
export function usePersonMerge(): [(target: Person, source: Person) => void, boolean] {
  const dependencies = useDependencies();
  const navigation = useNavigation<Navigation>();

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
        isPersonRoute(route, source.id) ? { ...route, params: { personId: target.id } } : route;
      updateStack(navigation, (routes) => routes.filter(({ name }) => name !== 'PersonMerge').map(redirectRoute));
    }
  });
}

function isPersonRoute({ params }: StackRoute, personId: string): boolean {
  return params !== undefined && 'personId' in params && params.personId === personId;
}

/** A route that keeps its key keeps its screen's state. */
function updateStack(navigation: Navigation, update: (routes: StackRoute[]) => StackRoute[]): void {
  navigation.dispatch((state) => {
    const routes = update(state.routes);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
