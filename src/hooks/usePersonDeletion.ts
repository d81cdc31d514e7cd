import { useDependencies } from '../contexts/DependenciesContext';
import { deletePerson } from '../services/people';
import type { Person } from '../types/entities';
import { useDeletion } from './useDeletion';
import { hasRouteParam, useUpdateStack } from './useUpdateStack';

/** Returns a function that asks, deletes the person, calls `onDeleted`, and closes each of their screens. */
export function usePersonDeletion({ id, name }: Pick<Person, 'id' | 'name'>, onDeleted: () => void): () => void {
  const dependencies = useDependencies();
  const updateStack = useUpdateStack();
  const confirmation = {
    title: `Delete ${name}?`,
    message: 'Your moments and plans stay, without them. Your notes and date reminders about them go for good.',
  };

  return useDeletion('person', confirmation, async () => {
    await deletePerson(dependencies, id);
    onDeleted();
    updateStack((routes) => routes.filter((route) => !hasRouteParam(route, 'personId', id)));
  });
}
